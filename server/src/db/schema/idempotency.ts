import { index, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea, WITH_TIMEZONE } from './columns';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** The user, or the merchant of an API key. */
    callerId: uuid().notNull(),
    /** Hashed, because a client may build its key from personal data. */
    keyHash: bytea().notNull(),
    requestHash: bytea().notNull(),
    resourceId: uuid().notNull(),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.callerId, table.keyHash] }), index().on(table.createdAt)],
);
