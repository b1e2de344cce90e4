import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

async function searchUsers(query) {
  return (await admin.get(`/admin/users?${new URLSearchParams(query)}`)).body.items;
}

test.each([
  ['marta@example.com', ' Marta@Example.COM '],
  ['jordi.puig@example.com', 'puig'],
  ['+34612345678', '0034 612-34-56-78'],
  ['+34699887766', '699 88 77 66'],
])('finds %s by the search %j', async (contact, search) => {
  const { user } = await server.signIn(contact);

  expect(await searchUsers({ search })).toMatchObject([{ id: user.id, sessionCount: 1 }]);
});

test('lists staff and no recipients without a search', async () => {
  const recipient = await server.signIn();
  const merchant = await server.signInMerchant();

  const userIds = (await searchUsers({})).map(({ id }) => id);

  expect(userIds).toContain(merchant.user.id);
  expect(userIds).not.toContain(recipient.user.id);
});

test('filters by role', async () => {
  await server.signInMerchant();

  expect(await searchUsers({ role: 'admin' })).toMatchObject([{ id: admin.user.id }]);
});

test("pages through one point's operators", async () => {
  const point = await server.createPoint();
  await server.signInOperator({ point, contact: 'b@shop.example' });
  const { user } = await server.signInOperator({ point, contact: 'a@shop.example' });

  expect(await searchUsers({ pointId: point.id, cursor: user.id })).toMatchObject([{ email: 'b@shop.example' }]);
});

test("ends all of one user's sessions and no other", async () => {
  const firstSession = await server.signIn();
  const clients = [firstSession, await server.signIn(firstSession.user.email), await server.signIn()];

  await admin.delete(`/admin/users/${firstSession.user.id}/sessions`);

  const responses = await Promise.all(clients.map((client) => client.get('/me')));
  expect(responses.map(({ status }) => status)).toEqual([401, 401, 200]);
});
