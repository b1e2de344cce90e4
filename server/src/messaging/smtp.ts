import { createTransport, type NodemailerError } from 'nodemailer';
import { isLoopbackUrl, type SmtpConfig } from '../config';
import { SEND_TIMEOUT_MS, SendError, type EmailSender } from './senders';

// More than the e-mail workers can occupy, so that a one-time code never waits behind notices.
const MAX_CONNECTION_COUNT = 20;

// Many servers refuse our login, sender address or relaying only at RCPT TO, with the same codes as a bad mailbox.
const SENDER_FAULT_PATTERN = /^53\d|\b5\.7\.\d|authenticat|relay|sender/i;

function toSendError({ code, command, permanent, response = '', responseCode }: NodemailerError): SendError {
  if (code === 'EABORT') {
    return new SendError('SMTP timeout', `the server did not answer within ${SEND_TIMEOUT_MS} ms`);
  }
  if (!responseCode) {
    return new SendError(`SMTP ${code ?? 'error'}`, 'the connection to the server failed');
  }
  return command === 'RCPT TO' && permanent && !SENDER_FAULT_PATTERN.test(response)
    ? new SendError(`SMTP ${responseCode}`, 'the mailbox does not exist or takes no mail', true)
    : new SendError(`SMTP ${responseCode}`, `the server refused ${command ?? 'the message'}`);
}

export function createSmtpSender({ url, from }: SmtpConfig): EmailSender {
  const requiresTls = !isLoopbackUrl(url);
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    requireTLS: requiresTls,
    // A relay on loopback commonly offers STARTTLS with a self-signed certificate.
    tls: { rejectUnauthorized: requiresTls },
  });
  return {
    async send(email) {
      try {
        await transport.sendMail({
          ...email,
          from,
          headers: { 'Auto-Submitted': 'auto-generated' },
          signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
        });
      } catch (error) {
        throw toSendError(error as NodemailerError);
      }
    },
  };
}
