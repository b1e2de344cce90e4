import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { generateEmail, setUpTestServer, startTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

describe('PUT /admin/user-roles', () => {
  test('creates a user for an unknown contact', async () => {
    const point = await server.createPoint();

    const user = await server.assignRoles({ contact: ' Nuria@Example.COM ', roles: ['operator'], pointId: point.id });

    expect(user).toMatchObject({
      email: 'nuria@example.com',
      roles: ['recipient', 'operator'],
      activeRole: 'operator',
      pointId: point.id,
    });
  });

  test.each([
    ['operator', 'pointId'],
    ['merchant', 'merchantId'],
  ])('the %s role needs %s', async (role, path) => {
    const response = await admin.put('/admin/user-roles', { contact: generateEmail(), roles: [role] });

    expect(response).toMatchObject({ status: 400, body: { issues: [{ path }] } });
  });

  test('a removed role stops working in an existing session', async () => {
    const operator = await server.signInOperator({ point: await server.createPoint() });

    await server.assignRoles({ contact: operator.user.email, roles: [] });

    expect((await operator.get('/inventory')).status).toBe(403);
  });

  test('the last admin cannot lose the role', async () => {
    const response = await admin.put('/admin/user-roles', { contact: admin.user.email, roles: [] });

    expect(response).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  test('one admin remains when two resign concurrently', async ({ onTestFinished }) => {
    const ownServer = await startTestServer();
    onTestFinished(() => ownServer.stop());
    const { email } = await ownServer.assignRoles({ contact: generateEmail(), roles: ['admin'] });
    const admins = [await ownServer.signInAdmin(), await ownServer.signIn(email)];

    const responses = await Promise.all(
      admins.map(({ put, user }) => put('/admin/user-roles', { contact: user.email, roles: [] })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

describe('every /admin route', () => {
  /** Calls each admin route of the route table. Returns the distinct statuses. */
  async function listAdminRouteStatuses(client) {
    const routes = server.app.routes.filter(({ path }) => path.startsWith('/admin'));
    const statuses = new Set();
    for (const route of new Set(routes.map(({ method, path }) => `${method} ${path}`))) {
      const [method, path] = route.replace(/:\w+/g, randomUUID()).split(' ');
      statuses.add((await client.request(method, path)).status);
    }
    return [...statuses];
  }

  async function createApiKeyClient() {
    const merchant = await server.signInMerchant();
    return server.client.withToken((await merchant.post('/api-keys')).body.key);
  }

  test.each([
    ['an anonymous caller', 401, () => server.client],
    ['a recipient', 403, () => server.signIn()],
    ['an operator', 403, async () => server.signInOperator({ point: await server.createPoint() })],
    ['a merchant', 403, () => server.signInMerchant()],
    ['an API key', 403, createApiKeyClient],
  ])('refuses %s with %i', async (_, expectedStatus, createClient) => {
    expect(await listAdminRouteStatuses(await createClient())).toEqual([expectedStatus]);
  });

  test('refuses an admin 12 hours after sign-in with 401', async () => {
    server.clock.advance({ hours: 12 });

    expect(await listAdminRouteStatuses(admin)).toEqual([401]);
  });
});
