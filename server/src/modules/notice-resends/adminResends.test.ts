import { expect, test } from 'vitest';
import { generateEmail, generatePhone, setUpTestServer } from '../../../test/suite';

const server = await setUpTestServer();
const admin = await server.signInAdmin();

/** The mailbox accepts mail again after the failure. */
async function createFailedNotice() {
  const recipientEmail = generateEmail();
  server.smtpServer.rejectRecipient(recipientEmail, 550);
  const { shipment } = await server.createStoredParcel({ recipientEmail });
  await server.runDueJobs();
  server.smtpServer.acceptRecipient(recipientEmail);
  const [notice] = (await admin.get(`/admin/shipments/${shipment.id}`)).body.notices;
  return { shipment, resendPath: `/admin/notices/${notice.id}/resend` };
}

test('sends a failed notice again', async () => {
  const { shipment, resendPath } = await createFailedNotice();

  await admin.post(resendPath);
  await server.runDueJobs();

  expect(server.getEmailsTo(shipment.recipientEmail)).toHaveLength(1);
});

test('uses WhatsApp when the recipient no longer has an e-mail address', async () => {
  const { shipment, resendPath } = await createFailedNotice();
  const recipientPhone = generatePhone();
  await admin.put(`/admin/shipments/${shipment.id}/contact`, { recipientPhone });

  await admin.post(resendPath);
  await server.runDueJobs();

  // The correction sends the first one.
  expect(server.getPhoneMessagesTo(recipientPhone)).toMatchObject([{ kind: 'ready' }, { kind: 'ready' }]);
});

test('audits one resend when the request is repeated', async () => {
  const { shipment, resendPath } = await createFailedNotice();

  await admin.post(resendPath);
  await admin.post(resendPath);

  const { body } = await admin.get(`/admin/audit-entries?targetId=${shipment.id}`);
  expect(body.items).toMatchObject([{ action: 'shipment.notice_resent' }]);
});
