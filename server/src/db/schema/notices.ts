import { NOTICE_CHANNELS, NOTICE_KINDS, NOTICE_STATUSES } from '@cornerpost/contracts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, WITH_TIMEZONE } from './columns';
import { shipments } from './shipments';
import { sessions } from './users';

export const noticeChannelEnum = pgEnum('notice_channel', NOTICE_CHANNELS);
export const noticeKindEnum = pgEnum('notice_kind', NOTICE_KINDS);
export const noticeStatusEnum = pgEnum('notice_status', NOTICE_STATUSES);

/** A device's token belongs to the session that registered it last, and ends with that session. */
export const pushTokens = pgTable(
  'push_tokens',
  {
    sessionId: uuid()
      .primaryKey()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    token: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.token)],
);

/** A notice holds no address: each attempt reads the recipient's current one. */
export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNo: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    channel: noticeChannelEnum().notNull(),
    kind: noticeKindEnum().notNull(),
    status: noticeStatusEnum().notNull().default('queued'),
    attempts: integer().notNull().default(0),
    lastError: text(),
    /** The session whose device gets a push notice. Not a foreign key: the notice outlives the session. */
    pushSessionId: uuid(),
    /** False for a push notice, for a fallback, and once the fallback has been queued. */
    canFallBack: boolean().notNull(),
    /** True when an operator asked for the notice. */
    isResend: boolean().notNull(),
    /** Set while a WhatsApp message awaits its final status. Hashed, because a message id encodes the phone number. */
    messageIdHash: bytea(),
    /** When the next attempt is due, or when the running one began. */
    dueAt: timestamp(WITH_TIMEZONE).notNull(),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [
    index().on(table.shipmentId),
    index('notices_queued')
      .on(table.dueAt)
      .where(sql`status = 'queued'`),
    index('notices_failed')
      .on(table.dueAt)
      .where(sql`status = 'failed'`),
    index()
      .on(table.messageIdHash)
      .where(sql`message_id_hash is not null`),
  ],
);
