import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that records each e-mail. `start` reopens the same port after `stop`. */
export async function startSmtpServer() {
  const emails = [];
  const rejectionByAddress = new Map();
  let server;
  let port = 0;

  async function recordEmail(stream, session) {
    const { subject, text, html, headers } = await simpleParser(stream);
    emails.push({ to: session.envelope.rcptTo.map(({ address }) => address).join(), subject, text, html, headers });
  }

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onRcptTo: ({ address }, _session, callback) => callback(rejectionByAddress.get(address)),
      onData: (stream, session, callback) => recordEmail(stream, session).then(callback, callback),
    });
    // A client that drops its connection is not a failure of the test.
    server.on('error', () => {});
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  const getEmailsTo = (address) => emails.filter(({ to }) => to === address);
  const getLastCode = (address) =>
    getEmailsTo(address)
      .flatMap(({ text }) => /(?<=code is )\d{6}/.exec(text) ?? [])
      .at(-1);

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    getEmailsTo,
    getLastCode,
    rejectRecipient(address, responseCode, text = `<${address}>: Recipient address rejected`) {
      rejectionByAddress.set(address, Object.assign(new Error(text), { responseCode }));
    },
    acceptRecipient: (address) => rejectionByAddress.delete(address),
    start,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
