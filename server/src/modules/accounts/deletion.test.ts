import { expect, test } from 'vitest';
import { generatePhone, setUpTestServer } from '../../../test/suite';

const {
  assignRoles,
  client,
  createReadyParcel,
  createShipment,
  getLastCode,
  signIn,
  signInAdmin,
  signInMerchant,
  signInOperator,
} = await setUpTestServer();

test('ends every session', async () => {
  const first = await signIn();
  const second = await signIn(first.user.email);

  await first.delete('/me');

  expect((await second.get('/me')).status).toBe(401);
});

test('starts a new empty account on the next sign-in', async () => {
  const { recipient } = await createReadyParcel();
  await recipient.delete('/me');

  const newAccount = await signIn(recipient.user.email);

  expect(newAccount.user.id).not.toBe(recipient.user.id);
  expect((await newAccount.get('/parcels')).body.items).toEqual([]);
});

test('anonymizes the recipient for the merchant', async () => {
  const merchant = await signInMerchant();
  const { recipient, shipment } = await createReadyParcel({ merchant, recipientPhone: generatePhone() });

  await recipient.delete('/me');

  expect((await merchant.get(`/shipments/${shipment.id}`)).body).toMatchObject({
    status: 'ready',
    recipientName: null,
    recipientEmail: null,
    recipientPhone: null,
  });
});

test('removes the contact from a shipment that belongs to another account', async () => {
  const [merchant, emailHolder, phoneHolder] = await Promise.all([signInMerchant(), signIn(), signIn(generatePhone())]);
  const { id } = await createShipment({
    merchant,
    recipientEmail: emailHolder.user.email,
    recipientPhone: phoneHolder.user.phone,
  });

  await phoneHolder.delete('/me');

  expect((await merchant.get(`/shipments/${id}`)).body).toMatchObject({
    recipientEmail: emailHolder.user.email,
    recipientPhone: null,
  });
});

test('anonymizes the parcels of an account that has never signed in', async () => {
  const merchant = await signInMerchant();
  const { id, recipientEmail: contact } = await createShipment({ merchant });
  await assignRoles({ contact, roles: ['recipient'] });
  await client.post('/account-deletion', new URLSearchParams({ contact }));

  await client.post('/account-deletion/confirm', new URLSearchParams({ contact, code: getLastCode(contact) }));

  expect((await merchant.get(`/shipments/${id}`)).body.recipientName).toBeNull();
});

test('leaves a saved pickup code valid', async () => {
  const { operator, recipient, code } = await createReadyParcel();

  await recipient.delete('/me');

  expect((await operator.post('/handover', { code })).body.status).toBe('delivered');
});

test("keeps a deleted operator's events in the point's history", async () => {
  const { point, operator } = await createReadyParcel();
  const colleague = await signInOperator({ point });

  await operator.delete('/me');

  expect((await colleague.get('/history')).body.items).toMatchObject([{ type: 'ready' }, { type: 'received' }]);
});

test('refuses to delete the last admin', async () => {
  const admin = await signInAdmin();

  expect(await admin.delete('/me')).toMatchObject({ status: 409, body: { code: 'last_admin' } });
});
