import { expect, test } from 'vitest';
import { findTablesHolding, setUpTestServer } from '../../../test/suite';

const { clock, databaseUrl, signIn, signInAdmin } = await setUpTestServer();

test('stores no session token', async () => {
  const { token } = await signIn();

  expect(await findTablesHolding(databaseUrl, token)).toEqual([]);
});

test('ends only the calling session on sign-out', async () => {
  const first = await signIn();
  const second = await signIn(first.user.email);

  await first.post('/auth/sign-out');

  expect([(await first.get('/me')).status, (await second.get('/me')).status]).toEqual([401, 200]);
});

test('expires a session after 90 days without use', async () => {
  const user = await signIn();
  clock.advance({ days: 90 });

  expect(await user.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
});

test('extends a session when it is used', async () => {
  const user = await signIn();
  clock.advance({ days: 89 });
  await user.get('/me');
  clock.advance({ days: 89 });

  expect((await user.get('/me')).status).toBe(200);
});

test('asks an admin to sign in again after 12 hours', async () => {
  const admin = await signInAdmin();
  clock.advance({ hours: 12 });

  expect((await admin.post('/admin/merchants', { name: 'Zapatos Alba' })).status).toBe(401);
});
