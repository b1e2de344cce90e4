import { SHIPMENT_EVENT_TYPES, SHIPMENT_STATUSES } from '@cornerpost/contracts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { buildSearchText, bytea, WITH_TIMEZONE } from './columns';
import { merchants } from './merchants';
import { lockers, points, sizeEnum } from './points';
import { sessions, users } from './users';

export const shipmentStatusEnum = pgEnum('shipment_status', SHIPMENT_STATUSES);
export const shipmentEventTypeEnum = pgEnum('shipment_event_type', SHIPMENT_EVENT_TYPES);

export const shipments = pgTable(
  'shipments',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNo: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    trackingNo: text().notNull(),
    shareToken: text().notNull(),
    merchantId: uuid()
      .notNull()
      .references(() => merchants.id),
    orderRef: text().notNull(),
    recipientName: text(),
    recipientPhone: text(),
    recipientEmail: text(),
    recipientUserId: uuid().references(() => users.id),
    pointId: uuid()
      .notNull()
      .references(() => points.id),
    size: sizeEnum().notNull(),
    requireId: boolean().notNull(),
    status: shipmentStatusEnum().notNull().default('created'),
    lockerId: uuid(),
    /** The pickup code and the pickup token derive from this nonce and a key outside the database. */
    pickupNonce: bytea(),
    pickupCodeHash: bytea(),
    /** Outlives the ready status, so that the pickup page can still show the outcome. */
    pickupTokenHash: bytea(),
    codeVersion: integer().notNull().default(1),
    codeAttempts: integer().notNull().default(0),
    createdAt: timestamp(WITH_TIMEZONE).notNull(),
    readyAt: timestamp(WITH_TIMEZONE),
    deliveredAt: timestamp(WITH_TIMEZONE),
    /** When the shipment was delivered, cancelled or returned. */
    closedAt: timestamp(WITH_TIMEZONE),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(buildSearchText('tracking_no', 'order_ref', 'recipient_name')),
  },
  (table) => [
    uniqueIndex().on(table.trackingNo),
    uniqueIndex().on(table.shareToken),
    uniqueIndex()
      .on(table.pickupTokenHash)
      .where(sql`pickup_token_hash is not null`),
    uniqueIndex('shipments_one_per_locker')
      .on(table.lockerId)
      .where(sql`locker_id is not null`),
    uniqueIndex('shipments_one_code_per_point')
      .on(table.pointId, table.pickupCodeHash)
      .where(sql`status = 'ready'`),
    index().on(table.sequenceNo),
    index().on(table.status, table.sequenceNo),
    index()
      .on(table.readyAt)
      .where(sql`status = 'ready'`),
    index().on(table.merchantId, table.sequenceNo),
    index().on(table.merchantId, table.status, table.sequenceNo),
    index()
      .on(table.recipientUserId, table.closedAt)
      .where(sql`recipient_user_id is not null`),
    index()
      .on(table.recipientEmail)
      .where(sql`recipient_email is not null`),
    index()
      .on(table.recipientPhone)
      .where(sql`recipient_phone is not null`),
    // With merchantId, a small merchant's search skips the matches of the others.
    // Every search reads the whole pending list, so it is limited to 256 kB instead of 4 MB.
    index().using('gin', table.merchantId, table.searchText.op('gin_trgm_ops')).with({ gin_pending_list_limit: 256 }),
    foreignKey({
      name: 'shipments_locker_at_own_point',
      columns: [table.lockerId, table.pointId],
      foreignColumns: [lockers.id, lockers.pointId],
    }),
    check('shipments_locker_while_ready', sql`(status = 'ready') = (locker_id is not null)`),
    check('shipments_code_while_ready', sql`(status = 'ready') = (pickup_code_hash is not null)`),
    check(
      'shipments_ready_is_complete',
      sql`status <> 'ready' or num_nulls(pickup_nonce, pickup_token_hash, ready_at) = 0`,
    ),
  ],
);

export const shipmentEvents = pgTable(
  'shipment_events',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders the events that one transition writes with the same time. */
    sequenceNo: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    type: shipmentEventTypeEnum().notNull(),
    actorUserId: uuid().references(() => users.id),
    /** Set, like lockerLabel, on the events that happen at a point. */
    pointId: uuid().references(() => points.id),
    lockerLabel: text(),
    at: timestamp(WITH_TIMEZONE).notNull(),
  },
  (table) => [
    index().on(table.shipmentId),
    index()
      .on(table.pointId, table.at)
      .where(sql`point_id is not null`),
  ],
);

/** Records that a session has cached a parcel's pickup code and may not retrieve it again. */
export const codeRetrievals = pgTable(
  'code_retrievals',
  {
    shipmentId: uuid()
      .notNull()
      .references(() => shipments.id),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    codeVersion: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.shipmentId, table.codeVersion] })],
);
