import { expect, test } from 'vitest';
import { listNotices } from '../../../test/notices';
import { setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();

function resendNotice({ operator, shipment }) {
  return operator.post(`/inventory/${shipment.id}/resend-notice`);
}

test('sends the same ready notice again', async () => {
  const parcel = await server.createStoredParcel();

  await resendNotice(parcel);
  await server.runDueJobs();

  const [firstEmail, secondEmail] = server.getEmailsTo(parcel.shipment.recipientEmail);
  expect(secondEmail.text).toBe(firstEmail.text);
});

test('answers repeated taps with one more notice', async () => {
  const parcel = await server.createStoredParcel();

  const responses = await Promise.all([1, 2, 3].map(() => resendNotice(parcel)));

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 204]);
  expect(await listNotices(server, parcel.shipment)).toHaveLength(2);
});

test('refuses a sixth resend within a day', async () => {
  const parcel = await server.createStoredParcel();
  for (let count = 0; count < 5; count++) {
    await resendNotice(parcel);
    server.clock.advance({ hours: 1 });
  }

  expect(await resendNotice(parcel)).toMatchObject({ status: 429, body: { code: 'rate_limited', retryAfter: 68_400 } });
});

test('answers recipient_unreachable after an account deletion', async () => {
  const parcel = await server.createReadyParcel();
  await parcel.recipient.delete('/me');

  expect(await resendNotice(parcel)).toMatchObject({ status: 409, body: { code: 'recipient_unreachable' } });
});

test('refuses a parcel that was collected', async () => {
  const parcel = await server.createReadyParcel();
  await parcel.operator.post('/handover', { code: parcel.code });

  expect(await resendNotice(parcel)).toMatchObject({ status: 409, body: { code: 'invalid_status' } });
});

test("answers 404 for another point's parcel", async () => {
  const { shipment } = await server.createStoredParcel();
  const operator = await server.signInOperator({ point: await server.createPoint() });

  expect((await resendNotice({ operator, shipment })).status).toBe(404);
});
