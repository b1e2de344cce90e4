import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_ADDRESS } from '../settings';
import type { Inbox } from './store';

async function storeEmail(inbox: Inbox, stream: SMTPServerDataStream, { envelope }: SMTPServerSession): Promise<void> {
  const { subject, text = '', html } = await simpleParser(stream);
  inbox.addMessage({
    channel: 'email',
    to: envelope.rcptTo.map(({ address }) => address).join(),
    subject,
    text,
    html: html || undefined,
    code: /code is (\d+)/.exec(text)?.[1],
    pickupUrl: /http\S+\/pickup\/\S+/.exec(text)?.[0],
  });
}

/** Accepts every e-mail into the inbox and relays none. */
export async function startSmtpServer(inbox: Inbox, port: number): Promise<void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, session, callback) => void storeEmail(inbox, stream, session).then(() => callback(), callback),
  });
  server.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
}
