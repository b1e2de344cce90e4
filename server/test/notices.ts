import { generatePhone, requireSuccess } from './fixtures';

/** Signs in a user who has verified both contacts and chosen WhatsApp. */
export async function signInWhatsAppUser(server, readCode = server.getLastCode) {
  const recipient = await server.signIn();
  const contact = generatePhone();
  await recipient.post('/me/contacts/code', { contact });
  await recipient.post('/me/contacts/verify', { contact, code: readCode(contact) });
  return { ...recipient, user: requireSuccess(await recipient.patch('/me', { notifyChannel: 'whatsapp' })) };
}

export function listNotices(server, shipment) {
  return server.queryRows(
    'select channel, kind, status, attempts, last_error as "lastError" from notices where shipment_id = $1 order by sequence_no',
    [shipment.id],
  );
}

/** `duration` is a date-fns duration. */
export async function runJobsAfter(server, duration) {
  server.clock.advance(duration);
  await server.runDueJobs();
}

/** Leaves out the e-mails that carry a one-time code. */
export function getNoticeEmails(server, address) {
  return server.smtpServer.getEmailsTo(address).filter(({ subject }) => subject.startsWith('Your parcel'));
}

export function readPickupPath(email) {
  return /\/pickup\/\S+/.exec(email.text)[0];
}

export function readPickupCode(pickupPageHtml) {
  return /class="pickup-code">(\d+) (\d+)</.exec(pickupPageHtml)?.slice(1).join('');
}
