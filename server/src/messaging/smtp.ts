import { createTransport } from 'nodemailer';
import { isLoopbackUrl, type SmtpConfig } from '../config';
import type { EmailSender } from './senders';

export function createSmtpSender({ url, from }: SmtpConfig): EmailSender {
  const transport = createTransport({ url, pool: true, requireTLS: !isLoopbackUrl(url) });
  return {
    async send(email) {
      await transport.sendMail({ from, ...email });
    },
  };
}
