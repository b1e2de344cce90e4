import { describe, expect, test } from 'vitest';
import { listNotices, runJobsAfter } from '../../../test/notices';
import { generatePhone, setUpTestServer } from '../../../test/suite';
import { requeueStalledNotices } from '../notices/service';
import { sendNotice } from './service';

const RETRY_DELAYS = [{ seconds: 10 }, { minutes: 5 }, { hours: 1 }];

const server = await setUpTestServer();

/** Stores a parcel whose first e-mail attempt the SMTP server has refused. */
async function createRefusedNotice(responseCode, shipmentOptions = {}) {
  const { shipment } = await server.createStoredParcel(shipmentOptions);
  server.smtpServer.rejectRecipient(shipment.recipientEmail, responseCode);
  await server.runDueJobs();
  return shipment;
}

async function sendReadyEmail(shipmentOptions) {
  const { shipment } = await server.createStoredParcel(shipmentOptions);
  await server.runDueJobs();
  return server.getEmailsTo(shipment.recipientEmail)[0];
}

describe('ready e-mail', () => {
  test.each(['text', 'html'])('says in its %s part all that the recipient needs', async (part) => {
    const email = await sendReadyEmail({ requireId: true });

    for (const expected of [
      'Librería Norte',
      'Papelería Girona',
      'Carrer de Girona 84, Barcelona',
      '09:00–20:30',
      'Collect it by Fri 22 Jan, 11:00',
      'a photo ID',
      'https://cornerpost.example/pickup/',
    ]) {
      expect(email[part]).toContain(expected);
    }
  });

  test('does not hold the pickup code', async () => {
    const { shipment, code } = await server.createReadyParcel();

    await server.runDueJobs();

    const { text, html } = server.getEmailsTo(shipment.recipientEmail).at(-1);
    expect((text + html).replaceAll(' ', '')).not.toContain(code);
  });

  test('keeps markup in a name as text', async () => {
    const email = await sendReadyEmail({ point: await server.createPoint({ name: '<img src=x> & Co' }) });

    expect(email.html).toContain('&lt;img src=x&gt; &amp; Co');
    expect(email.html).not.toContain('<img');
  });

  test('keeps a line break in a name out of the headers', async () => {
    const email = await sendReadyEmail({ merchant: await server.signInMerchant({ name: 'Norte\r\nX-Extra: 1' }) });

    expect(email.subject).toBe('Your parcel from Norte X-Extra: 1 is ready to collect at Papelería Girona');
    expect(email.headers.has('x-extra')).toBe(false);
  });
});

describe('retries', () => {
  test('receives a parcel while SMTP is down and sends its notice when SMTP is back', async () => {
    const point = await server.createPoint();
    const staff = { operator: await server.signInOperator({ point }), merchant: await server.signInMerchant() };
    await server.smtpServer.stop();
    const { shipment } = await server.createStoredParcel({ point, ...staff });
    await server.runDueJobs();

    await server.smtpServer.start();
    await runJobsAfter(server, { seconds: 10 });

    expect(server.getEmailsTo(shipment.recipientEmail)).toHaveLength(1);
    expect(await listNotices(server, shipment)).toMatchObject([{ status: 'sent', attempts: 2 }]);
  });

  test('waits 10 seconds, 5 minutes and 1 hour between attempts', async () => {
    const shipment = await createRefusedNotice(451);

    const attemptCounts = [];
    for (const seconds of [9, 1, 299, 1, 3599, 1]) {
      await runJobsAfter(server, { seconds });
      attemptCounts.push((await listNotices(server, shipment))[0].attempts);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test('marks a notice failed at the fourth failure', async () => {
    const shipment = await createRefusedNotice(451);

    for (const delay of RETRY_DELAYS) {
      await runJobsAfter(server, delay);
    }

    expect(await listNotices(server, shipment)).toMatchObject([
      { status: 'failed', attempts: 4, lastError: 'SMTP 451: the server refused RCPT TO' },
    ]);
  });

  test('fails a notice to an unknown mailbox at once', async () => {
    const shipment = await createRefusedNotice(550);

    expect(await listNotices(server, shipment)).toMatchObject([
      { status: 'failed', attempts: 1, lastError: 'SMTP 550: the mailbox does not exist or takes no mail' },
    ]);
  });

  test('sends a failed notice on the other channel', async () => {
    const shipment = await createRefusedNotice(550, { recipientPhone: generatePhone() });

    expect(server.getPhoneMessagesTo(shipment.recipientPhone)).toMatchObject([{ kind: 'ready' }]);
  });

  test('keeps the address that a refusal quotes out of the log', async () => {
    const shipment = await createRefusedNotice(550);

    expect(server.logLines.join()).toContain('SMTP 550');
    expect(server.logLines.join()).not.toContain(shipment.recipientEmail);
  });
});

describe('stalled notices', () => {
  test('sends the notice of a replica that was killed during the attempt', async () => {
    const { shipment } = await server.createStoredParcel();
    const [{ id }] = await server.queryRows('select id from notices where shipment_id = $1', [shipment.id]);
    await new Promise((onSendStarted) => {
      const emailSender = { send: () => new Promise(() => onSendStarted()) };
      sendNotice({ ...server.deps, emailSender }, { noticeId: id, attempt: 1 });
    });

    server.clock.advance({ minutes: 3 });
    await server.runScheduledJob('requeue_stalled_notices');

    expect(await listNotices(server, shipment)).toMatchObject([{ status: 'sent', attempts: 2 }]);
  });

  test('sends a notice once when its first job was only late', async () => {
    const { shipment } = await server.createStoredParcel();
    server.clock.advance({ minutes: 3 });

    await requeueStalledNotices(server.deps);
    await server.runDueJobs();

    expect(server.getEmailsTo(shipment.recipientEmail)).toHaveLength(1);
  });
});
