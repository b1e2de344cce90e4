import { index, pgTable, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytea, WITH_TIMEZONE } from './columns';
import { shipments } from './shipments';
import { users } from './users';

export const handovers = pgTable(
  'handovers',
  {
    id: uuid().primaryKey().defaultRandom(),
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    at: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [uniqueIndex().on(table.shipmentId)],
);

/** The ID shown at a hand-over or, without handoverId, at an ID verification. Erasure deletes the row. */
export const idDocuments = pgTable(
  'id_documents',
  {
    id: uuid().primaryKey().defaultRandom(),
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    handoverId: uuid().references(() => handovers.id),
    encryptedNumber: bytea(),
    encryptedPhoto: bytea(),
    recordedAt: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [uniqueIndex().on(table.handoverId), index().on(table.shipmentId), index().on(table.recordedAt)],
);

/** Wrong pickup codes that an operator entered without selecting a parcel. */
export const operatorCodeFailures = pgTable(
  'operator_code_failures',
  {
    id: uuid().primaryKey().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    failedAt: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [index().on(table.operatorId)],
);
