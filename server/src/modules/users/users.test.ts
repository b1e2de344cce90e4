import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../test/suite';

const { signIn, signInMerchant } = await setUpTestServer();

test('changes only the fields that are sent', async () => {
  const user = await signIn();

  const { body } = await user.patch('/me', { name: ' Marta García ' });

  expect(body).toEqual({ ...user.user, name: 'Marta García' });
});

test('returns the last active role at the next sign-in', async () => {
  const merchant = await signInMerchant();
  await merchant.patch('/me', { activeRole: 'recipient' });

  expect((await signIn(merchant.user.email)).user.activeRole).toBe('recipient');
});

test('grants access by the roles held, not by the active role', async () => {
  const merchant = await signInMerchant();
  await merchant.patch('/me', { activeRole: 'recipient' });

  expect((await merchant.get('/shipments')).status).toBe(200);
});

test('refuses an active role that the user does not hold', async () => {
  const user = await signIn();

  expect(await user.patch('/me', { activeRole: 'admin' })).toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

test('ignores roles in a profile update', async () => {
  const user = await signIn();

  expect((await user.patch('/me', { roles: ['admin'] })).body.roles).toEqual(['recipient']);
});
