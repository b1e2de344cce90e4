import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildShipmentInput,
  createTestImage,
  findTablesHolding,
  generateEmail,
  generatePhone,
  requireSuccess,
  retrievePickupCode,
  setUpTestServer,
} from '../../../test/suite';
import { computeHmac } from '../../secrets';

const server = await setUpTestServer({
  pushSender: { send: async () => {} },
  // Every delivery fails, so that its retry stays in the queue.
  webhookSender: { send: async () => ({ statusCode: 500, error: 'HTTP 500' }) },
});

async function createAccount({ name, email, phone, pushToken }) {
  await server.assignRoles({ contact: email, roles: ['recipient'] });
  const user = await server.signIn(email);
  requireSuccess(await user.patch('/me', { name }));
  requireSuccess(await user.post('/me/contacts/code', { contact: phone }));
  requireSuccess(await user.post('/me/contacts/verify', { contact: phone, code: server.getLastCode(phone) }));
  requireSuccess(await user.put('/me/push-token', { token: pushToken }));
  return user;
}

/** Leaves one parcel on the way, one ready after a contact correction, and one collected with an ID. */
async function useEveryFeature(user, { name, email, phone }) {
  const [admin, merchant, point] = await Promise.all([
    server.signInAdmin(),
    server.signInMerchant(),
    server.createPoint(),
  ]);
  const operator = await server.signInOperator({ point });
  const contacts = { recipientEmail: email, recipientPhone: phone };
  const parcelOptions = { point, operator, merchant, recipientName: name };
  const idempotencyHeaders = { 'Idempotency-Key': `${email} ${phone}` };
  requireSuccess(await merchant.post('/webhook-endpoints', { url: 'https://shop.example/hook' }));

  const input = buildShipmentInput(point, { ...contacts, recipientName: name });
  requireSuccess(await merchant.post('/shipments', input, idempotencyHeaders));

  const { shipment: misaddressed } = await server.createStoredParcel(parcelOptions);
  requireSuccess(await admin.put(`/admin/shipments/${misaddressed.id}/contact`, contacts));
  server.smtpServer.rejectRecipient(email, 550);
  await server.runDueJobs();
  server.smtpServer.acceptRecipient(email);
  requireSuccess(await operator.post(`/inventory/${misaddressed.id}/resend-notice`));

  const { shipment: collected } = await server.createStoredParcel({ ...parcelOptions, ...contacts });
  const code = await retrievePickupCode(user, collected.id);
  const photo = (await createTestImage().jpeg().toBuffer()).toString('base64');
  requireSuccess(await user.post(`/parcels/${collected.id}/code/ack`));
  requireSuccess(await operator.post(`/inventory/${collected.id}/verify-id`, { idNumber: 'X1234567L' }));
  const handover = await operator.post('/handover', { code, idNumber: 'X1234567L', photo }, idempotencyHeaders);
  requireSuccess(await admin.get(`/handovers/${handover.body.handoverId}/photo`));

  requireSuccess(await server.client.post('/auth/code', { contact: phone }));
  requireSuccess(await server.client.post('/account-deletion', new URLSearchParams({ contact: email })));
}

async function findTablesHoldingPerson({ name, email, phone, pushToken }) {
  const contactHashes = [email, phone].map((contact) =>
    computeHmac(server.deps.config.keys.oneTimeCode, contact).toString('hex'),
  );
  // Search columns hold the name and the contacts without their hyphens.
  const values = [name, email, email.replaceAll('-', ''), phone.slice(1), pushToken, ...contactHashes];
  const tableLists = await Promise.all(values.map((value) => findTablesHolding(server.databaseUrl, value)));
  return [...new Set(tableLists.flat())].sort();
}

function deleteOnPublicPage({ user: { email } }) {
  const form = new URLSearchParams({ contact: email, code: server.getLastCode(email) });
  return server.client.post('/account-deletion/confirm', form);
}

test.each([
  ['in the app', (user) => user.delete('/me')],
  ['on the public page', deleteOnPublicPage],
])('with every feature in use, a deletion %s leaves the person in no table', async (_, deleteAccount) => {
  const person = { name: 'zubizarreta', email: generateEmail(), phone: generatePhone(), pushToken: randomUUID() };
  const user = await createAccount(person);
  await useEveryFeature(user, person);
  expect(await findTablesHoldingPerson(person)).toEqual([
    'public.one_time_code_requests',
    'public.one_time_codes',
    'public.push_tokens',
    'public.shipments',
    'public.users',
  ]);

  requireSuccess(await deleteAccount(user));

  expect(await findTablesHoldingPerson(person)).toEqual([]);
  // These two hold encrypted or hashed values, which a text search cannot find.
  expect(await server.queryRows('select id from id_documents union all select id from notices')).toEqual([]);
});
