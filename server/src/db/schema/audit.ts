import type { AuditAction, AuditDetails } from '@cornerpost/contracts/admin';
import { bigint, index, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIMEZONE } from './columns';
import { users } from './users';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNo: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Null for a change made on the command line. */
    actorUserId: uuid().references(() => users.id),
    action: text().$type<AuditAction>().notNull(),
    targetId: uuid(),
    details: jsonb().$type<AuditDetails>().notNull().default({}),
    at: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.sequenceNo),
    index().on(table.action, table.sequenceNo),
    index().on(table.targetId, table.sequenceNo),
  ],
);
