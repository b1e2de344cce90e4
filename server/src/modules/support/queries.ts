import { addFullDays, normalizeContact, PICKUP_WINDOW_DAYS } from '@cornerpost/contracts';
import {
  FAILED_NOTICE_ALERT_DAYS,
  type HandoverRecord,
  type ShipmentRecord,
  type ShipmentSearchQuery,
  type ShipmentSummary,
  type TimelineEvent,
} from '@cornerpost/contracts/admin';
import { and, count, desc, eq, gt, lte, ne, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client';
import { matchRowsAfterCursor, matchSortedRowsAfterCursor, selectCursorKey } from '../../db/pagination';
import { handovers, lockers, merchants, notices, points, shipmentEvents, shipments, users } from '../../db/schema';
import { matchSearchWords } from '../../db/search';
import { isShipmentReady, type TimedRow } from '../../db/selections';
import { getOnlyRow } from '../../db/statements';

export type SummaryRow = Omit<ShipmentSummary, 'createdAt' | 'readyAt'> & { createdAt: Date; readyAt: Date | null };

type RecordRow = SummaryRow &
  Omit<ShipmentRecord, keyof SummaryRow | 'isLocked' | 'events' | 'notices' | 'handover' | 'idDocuments'> & {
    codeAttempts: number;
  };

const summarySelection = {
  id: shipments.id,
  trackingNo: shipments.trackingNo,
  orderRef: shipments.orderRef,
  recipientName: shipments.recipientName,
  status: shipments.status,
  // With joins instead, the planner overestimates the matches of a search and reads every point.
  merchantName: sql<string>`(select name from ${merchants} where ${eq(merchants.id, shipments.merchantId)})`,
  pointName: sql<string>`(select name from ${points} where ${eq(points.id, shipments.pointId)})`,
  pointCity: sql<string>`(select city from ${points} where ${eq(points.id, shipments.pointId)})`,
  createdAt: shipments.createdAt,
  readyAt: shipments.readyAt,
};

const userName = sql<string | null>`coalesce(nullif(${users.name}, ''), ${users.email}, ${users.phone})`;
const laterNotices = alias(notices, 'later_notices');

function matchShipmentSearch(search = ''): SQL | undefined {
  const { contact } = normalizeContact(search);
  if (contact?.kind === 'email') {
    return eq(shipments.recipientEmail, contact.value);
  }
  // An order reference can look like a phone number, so a phone number does not rule out the other fields.
  return or(contact && eq(shipments.recipientPhone, contact.value), matchSearchWords(shipments.searchText, search));
}

function matchFilters({ search, status, merchantId }: ShipmentSearchQuery): SQL | undefined {
  return and(
    matchShipmentSearch(search),
    status && eq(shipments.status, status),
    merchantId ? eq(shipments.merchantId, merchantId) : undefined,
  );
}

export async function selectNewestPage(db: Executor, query: ShipmentSearchQuery): Promise<SummaryRow[]> {
  return db
    .select(summarySelection)
    .from(shipments)
    .where(and(matchFilters(query), await matchRowsAfterCursor(db, shipments, query.cursor)))
    .orderBy(desc(shipments.sequenceNo))
    .limit(query.limit + 1);
}

function matchReturnDue(now: Date): SQL | undefined {
  return and(isShipmentReady, lte(shipments.readyAt, addFullDays(now, -PICKUP_WINDOW_DAYS)));
}

export function countReturnsDue(db: Executor, now: Date): Promise<number> {
  return db.$count(shipments, matchReturnDue(now));
}

/** The parcel that has waited longest comes first. */
export async function selectReturnDuePage(db: Executor, query: ShipmentSearchQuery, now: Date): Promise<SummaryRow[]> {
  const isAfterCursor = await matchSortedRowsAfterCursor(db, shipments, shipments.readyAt, query.cursor);
  return db
    .select(summarySelection)
    .from(shipments)
    .where(and(matchReturnDue(now), matchFilters(query), isAfterCursor))
    .orderBy(shipments.readyAt, shipments.id)
    .limit(query.limit + 1);
}

/** Joins a shipment to its last notice, if that failed recently and can still be sent. Push notices do not count. */
function matchFailedNotice(db: Executor, now: Date): SQL | undefined {
  // A resend reuses its row, so the time of the last attempt orders notices.
  const isLater = sql`(${laterNotices.dueAt}, ${laterNotices.sequenceNo}) > (${notices.dueAt}, ${notices.sequenceNo})`;
  const laterNoticeQuery = db
    .select()
    .from(laterNotices)
    .where(and(eq(laterNotices.shipmentId, notices.shipmentId), ne(laterNotices.channel, 'push'), isLater));
  return and(
    eq(notices.shipmentId, shipments.id),
    eq(notices.status, 'failed'),
    ne(notices.channel, 'push'),
    gt(notices.dueAt, addFullDays(now, -FAILED_NOTICE_ALERT_DAYS)),
    or(isShipmentReady, eq(notices.kind, 'delivered')),
    notExists(laterNoticeQuery),
  );
}

export async function countFailedNotices(db: Executor, now: Date): Promise<number> {
  const rows = await db.select({ totalCount: count() }).from(shipments).innerJoin(notices, matchFailedNotice(db, now));
  return getOnlyRow(rows).totalCount;
}

/** The most recent failure comes first. */
export async function selectFailedNoticePage(
  db: Executor,
  query: ShipmentSearchQuery,
  now: Date,
): Promise<SummaryRow[]> {
  const { cursor } = query;
  const lastAttemptTime = sql`(select max(due_at) from ${notices} where shipment_id = ${cursor} and channel <> 'push')`;
  const cursorTime = cursor && (await selectCursorKey(db, shipments, lastAttemptTime, cursor));
  const isAfterCursor = cursor ? sql`(${notices.dueAt}, ${shipments.id}) < (${cursorTime}, ${cursor})` : undefined;
  return db
    .select(summarySelection)
    .from(shipments)
    .innerJoin(notices, matchFailedNotice(db, now))
    .where(and(matchFilters(query), isAfterCursor))
    .orderBy(desc(notices.dueAt), desc(shipments.id))
    .limit(query.limit + 1);
}

export async function selectRecord(db: Executor, shipmentId: string): Promise<RecordRow | undefined> {
  const [row] = await db
    .select({
      ...summarySelection,
      recipientEmail: shipments.recipientEmail,
      recipientPhone: shipments.recipientPhone,
      hasAccount: sql<boolean>`${shipments.recipientUserId} is not null`,
      merchantId: shipments.merchantId,
      pointId: shipments.pointId,
      size: shipments.size,
      requireId: shipments.requireId,
      lockerLabel: lockers.label,
      codeAttempts: shipments.codeAttempts,
    })
    .from(shipments)
    .leftJoin(lockers, eq(lockers.id, shipments.lockerId))
    .where(eq(shipments.id, shipmentId));
  return row;
}

export function selectTimeline(db: Executor, shipmentId: string): Promise<TimedRow<TimelineEvent>[]> {
  const { type, at, lockerLabel } = shipmentEvents;
  return db
    .select({ type, at, lockerLabel, actorName: userName })
    .from(shipmentEvents)
    .leftJoin(users, eq(users.id, shipmentEvents.actorUserId))
    .where(eq(shipmentEvents.shipmentId, shipmentId))
    .orderBy(shipmentEvents.sequenceNo);
}

export async function selectHandover(db: Executor, shipmentId: string): Promise<TimedRow<HandoverRecord> | undefined> {
  const [row] = await db
    .select({ id: handovers.id, operatorName: userName, at: handovers.at })
    .from(handovers)
    .innerJoin(users, eq(users.id, handovers.operatorId))
    .where(eq(handovers.shipmentId, shipmentId));
  return row;
}
