import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import type { CodePurpose } from '../../messaging/oneTimeCode';
import { bytea, WITH_TIMEZONE } from './columns';

// Anyone can request a code for any contact, so these tables hold contacts and addresses only as keyed hashes.

export const oneTimeCodes = pgTable('one_time_codes', {
  contactHash: bytea().primaryKey(),
  /** Null once a lock has voided the code. */
  codeHash: bytea(),
  purpose: text().$type<CodePurpose>().notNull().default('sign_in'),
  sentAt: timestamp(WITH_TIMEZONE).notNull(),
  failedAttemptCount: integer().notNull().default(0),
  lockedUntil: timestamp(WITH_TIMEZONE),
});

export const codeRequests = pgTable(
  'one_time_code_requests',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the request no longer counts against its contact. It still counts against its address. */
    contactHash: bytea(),
    addressHash: bytea().notNull(),
    requestedAt: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [index().on(table.contactHash), index().on(table.addressHash, table.requestedAt)],
);
