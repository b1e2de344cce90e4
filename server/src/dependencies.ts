import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './db/client';
import type { EmailSender, Messenger, PushSender } from './messaging/senders';
import type { WebhookSender } from './messaging/webhookSender';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Everything that the server takes from its entry point. */
export interface Dependencies {
  config: Config;
  db: Database;
  clock: Clock;
  logger: Logger;
  emailSender: EmailSender;
  messenger: Messenger;
  webhookSender: WebhookSender;
  /** Null disables push notices. Production has no push vendor. */
  pushSender: PushSender | null;
}
