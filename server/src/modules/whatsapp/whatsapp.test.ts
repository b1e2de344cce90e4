import { afterAll, describe, expect, test } from 'vitest';
import { listNotices, readPickupCode, runJobsAfter, signInWhatsAppUser } from '../../../test/notices';
import { findTablesHolding, generatePhone, setUpTestServer } from '../../../test/suite';
import { buildErrorReply, buildStatusPayload, postSignedWebhook, startWhatsAppApi } from '../../../test/whatsAppApi';
import { createWhatsAppMessenger } from '../../messaging/whatsApp';

const NOT_ON_WHATSAPP = 131026;
const THROTTLED = 130429;

const whatsAppApi = await startWhatsAppApi();
afterAll(() => whatsAppApi.stop());
const server = await setUpTestServer({ messenger: createWhatsAppMessenger(whatsAppApi.config) });

function postStatus(message, status, errorCode) {
  return postSignedWebhook(server.client, buildStatusPayload(message.id, status, errorCode));
}

async function sendToPhoneOnlyRecipient(recipientPhone = generatePhone()) {
  const parcel = await server.createStoredParcel({ recipientPhone, recipientEmail: null });
  await server.runDueJobs();
  return { ...parcel, message: whatsAppApi.getMessagesTo(recipientPhone)[0] };
}

async function sendToUserWithBothContacts() {
  const recipient = await signInWhatsAppUser(server, (phone) => whatsAppApi.getMessagesTo(phone)[0].buttonParameter);
  const { shipment } = await server.createStoredParcel({ recipientEmail: recipient.user.email });
  await server.runDueJobs();
  return { shipment, message: whatsAppApi.getMessagesTo(recipient.user.phone)[1] };
}

describe('sending', () => {
  test('a phone-only recipient without an account collects with the WhatsApp link alone', async () => {
    const { operator, message } = await sendToPhoneOnlyRecipient();

    const page = await server.client.get(`/pickup/${message.buttonParameter}`);
    const response = await operator.post('/handover', { code: readPickupCode(page.body) });

    expect(response.body.status).toBe('delivered');
  });

  test.each([
    [NOT_ON_WHATSAPP, 'failed'],
    [THROTTLED, 'queued'],
  ])('error %i in the response leaves the notice %s', async (errorCode, status) => {
    const phone = generatePhone();
    whatsAppApi.interceptMessagesTo(phone, () => buildErrorReply(errorCode));

    const { shipment } = await sendToPhoneOnlyRecipient(phone);

    expect(await listNotices(server, shipment)).toMatchObject([{ status, attempts: 1 }]);
  });

  test('does not store the message id, which encodes the phone number', async () => {
    const { message } = await sendToPhoneOnlyRecipient();

    expect(await findTablesHolding(server.databaseUrl, message.id)).toEqual([]);
  });
});

describe('statuses', () => {
  test('two failed statuses and a late sent leave the notice failed, with one fallback e-mail', async () => {
    const { shipment, message } = await sendToUserWithBothContacts();

    await postStatus(message, 'failed', NOT_ON_WHATSAPP);
    await postStatus(message, 'failed', NOT_ON_WHATSAPP);
    await postStatus(message, 'sent');
    await runJobsAfter(server, { minutes: 1 });

    expect(await listNotices(server, shipment)).toMatchObject([
      { channel: 'whatsapp', status: 'failed' },
      { channel: 'email', status: 'sent', attempts: 1 },
    ]);
  });

  test('concurrent failed statuses queue one fallback', async () => {
    const { shipment, message } = await sendToUserWithBothContacts();

    await Promise.all([1, 2, 3].map(() => postStatus(message, 'failed', NOT_ON_WHATSAPP)));

    expect(await listNotices(server, shipment)).toMatchObject([{ channel: 'whatsapp' }, { channel: 'email' }]);
  });

  test('a fallback that fails has no fallback', async () => {
    const { shipment, message } = await sendToUserWithBothContacts();
    server.smtpServer.rejectRecipient(shipment.recipientEmail, 550);

    await postStatus(message, 'failed', NOT_ON_WHATSAPP);
    await server.runDueJobs();

    expect(await listNotices(server, shipment)).toMatchObject([{ status: 'failed' }, { status: 'failed' }]);
  });

  test('applies a failed status that arrives before the response with the message id', async () => {
    const phone = generatePhone();
    whatsAppApi.interceptMessagesTo(phone, async (message) => {
      await postStatus(message, 'failed', NOT_ON_WHATSAPP);
    });

    const { shipment } = await sendToPhoneOnlyRecipient(phone);
    await runJobsAfter(server, { seconds: 15 });

    expect(await listNotices(server, shipment)).toMatchObject([{ status: 'failed' }]);
  });

  test('retries once after a repeated status with a transient error', async () => {
    const { shipment, message } = await sendToPhoneOnlyRecipient();

    await postStatus(message, 'failed', THROTTLED);
    await runJobsAfter(server, { seconds: 10 });
    await postStatus(message, 'failed', THROTTLED);
    await runJobsAfter(server, { hours: 1 });

    expect(await listNotices(server, shipment)).toMatchObject([{ status: 'sent', attempts: 2 }]);
  });

  test('ignores a failed status after a delivered one', async () => {
    const { shipment, message } = await sendToPhoneOnlyRecipient();

    await postStatus(message, 'delivered');
    await postStatus(message, 'failed', NOT_ON_WHATSAPP);

    expect(await listNotices(server, shipment)).toMatchObject([{ status: 'sent' }]);
  });

  test('applies a status that is batched with another kind of event', async () => {
    const { shipment, message } = await sendToPhoneOnlyRecipient();
    const payload = buildStatusPayload(message.id, 'failed', NOT_ON_WHATSAPP);
    payload.entry[0].changes.unshift({ field: 'messages', value: { messages: [{ text: { body: '¡Gracias!' } }] } });

    await postSignedWebhook(server.client, payload);

    expect(await listNotices(server, shipment)).toMatchObject([{ status: 'failed' }]);
  });
});

describe('webhook endpoint', () => {
  test('echoes the challenge for the right verify token', async () => {
    const response = await server.client.get(
      '/webhooks/whatsapp?hub.mode=subscribe&hub.verify_token=test-verify-token&hub.challenge=42',
    );

    expect(response).toMatchObject({ status: 200, body: '42' });
  });

  test('refuses a wrong verify token', async () => {
    const response = await server.client.get(
      '/webhooks/whatsapp?hub.mode=subscribe&hub.verify_token=wrong&hub.challenge=42',
    );

    expect(response.status).toBe(403);
  });

  test('refuses a payload signed with another secret', async () => {
    const response = await postSignedWebhook(server.client, buildStatusPayload('wamid.1', 'sent'), 'another-secret');

    expect(response.status).toBe(401);
  });

  test('refuses an unsigned payload', async () => {
    const response = await server.client.post('/webhooks/whatsapp', buildStatusPayload('wamid.1', 'sent'));

    expect(response.status).toBe(401);
  });

  test.each([buildStatusPayload('wamid.unknown', 'failed'), {}, null])(
    'accepts signed payload %# that matches no notice',
    async (payload) => {
      const response = await postSignedWebhook(server.client, payload);

      expect(response.status).toBe(200);
    },
  );
});
