import type { NoticeChannel } from '@cornerpost/contracts';

const MAX_MESSAGE_COUNT = 200;

interface NewMessage {
  channel: NoticeChannel;
  /** An e-mail address, a phone number or a device token. */
  to: string;
  subject?: string;
  text: string;
  html?: string;
  buttonLabel?: string;
  /** The one-time code, if the message carries one. */
  code?: string;
  pickupUrl?: string;
}

interface InboxMessage extends NewMessage {
  id: string;
  receivedAt: string;
}

export interface Inbox {
  /** Stores the message and prints one line about it. */
  addMessage(message: NewMessage): void;
  /** Newest first. */
  listMessages(): InboxMessage[];
}

function summarizeMessage({ channel, to, subject, text, code, pickupUrl }: NewMessage): string {
  const summary = code ? `code ${code}` : (subject ?? text.split('\n')[0]);
  return `[${channel}] ${to}: ${summary} ${pickupUrl ?? ''}`.trim();
}

export function createInbox(): Inbox {
  let messages: InboxMessage[] = [];
  return {
    addMessage(message) {
      const storedMessage = { id: crypto.randomUUID(), receivedAt: new Date().toISOString(), ...message };
      messages = [storedMessage, ...messages].slice(0, MAX_MESSAGE_COUNT);
      console.log(summarizeMessage(message));
    },
    listMessages: () => messages,
  };
}
