import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { loadConfig } from '../config';
import { createSmtpSender } from './smtp';

async function sendThroughServer(serverOptions, authority = '127.0.0.1') {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 1,
    ...serverOptions,
  }).on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  const sender = createSmtpSender({
    url: `smtp://${authority}:${smtpServer.server.address().port}`,
    from: 'hello@cornerpost.example',
  });
  await sender.send({ to: 'marta@example.com', subject: 'Subject', text: 'Text', html: '<p>Text</p>' });
}

function createRefusal(responseCode, text) {
  return (_argument, _session, callback) => callback(Object.assign(new Error(text), { responseCode }));
}

test.each([
  [550, '5.1.1 User unknown', true],
  [550, 'No such user here', true],
  [450, '4.2.0 Greylisted', false],
  [530, 'Must log in first', false],
  [550, 'relay not permitted', false],
  [554, '5.7.1 Client host rejected', false],
])('classifies "%i %s" at RCPT TO as permanent: %s', async (responseCode, text, isPermanent) => {
  await expect(sendThroughServer({ onRcptTo: createRefusal(responseCode, text) })).rejects.toMatchObject({
    isPermanent,
  });
});

test('treats a refusal of our login as transient', async () => {
  const sending = sendThroughServer({ onAuth: createRefusal(535, 'Bad credentials') }, 'user:wrong@127.0.0.1');

  await expect(sending).rejects.toMatchObject({ code: 'SMTP 535', isPermanent: false });
});

test('treats a refusal of our sender address as transient', async () => {
  const sending = sendThroughServer({ onMailFrom: createRefusal(553, 'Not your address') });

  await expect(sending).rejects.toMatchObject({ code: 'SMTP 553', isPermanent: false });
});

test('abandons a server that never greets when the timeout fires', async () => {
  const timeout = new AbortController();
  vi.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(timeout.signal);

  await expect(sendThroughServer({ onConnect: () => timeout.abort() })).rejects.toMatchObject({ code: 'SMTP timeout' });
});

test('sends nothing to a remote server that offers no TLS', async () => {
  // This spelling reaches the test's own server, but isLoopbackUrl does not recognize it.
  await expect(sendThroughServer({}, '[::ffff:127.0.0.1]')).rejects.toThrow('the server refused STARTTLS');
});

test('refuses a remote SMTP_URL whose query could weaken TLS', () => {
  expect(() => loadConfig({ SMTP_URL: 'smtp://mail.example.com?requireTLS=false' })).toThrow(
    'SMTP_URL: must have no query',
  );
});
