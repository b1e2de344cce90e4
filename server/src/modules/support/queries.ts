import { addFullDays, normalizeContact, PICKUP_WINDOW_DAYS } from '@cornerpost/contracts';
import {
  FAILED_NOTICE_ALERT_DAYS,
  type HandoverRecord,
  type ShipmentAlert,
  type ShipmentRecord,
  type ShipmentSearchQuery,
  type ShipmentSummary,
  type TimelineEvent,
} from '@cornerpost/contracts/admin';
import { and, desc, eq, exists, gt, lte, ne, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '../../db/client';
import { matchRowsAfterCursor } from '../../db/pagination';
import { handovers, lockers, merchants, notices, points, shipmentEvents, shipments, users } from '../../db/schema';
import { matchSearchWords } from '../../db/search';
import { isShipmentReady, type TimedRow } from '../../db/selections';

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
  merchantName: merchants.name,
  pointName: points.name,
  pointCity: points.city,
  createdAt: shipments.createdAt,
  readyAt: shipments.readyAt,
};

const userName = sql<string | null>`coalesce(nullif(${users.name}, ''), ${users.email}, ${users.phone})`;
const laterNotices = alias(notices, 'later_notices');

/** Matches a parcel whose newest notice failed recently and can still be sent. */
function matchFailedNotice(db: Executor, now: Date): SQL {
  const laterNoticeQuery = db
    .select()
    .from(laterNotices)
    .where(
      and(
        eq(laterNotices.shipmentId, notices.shipmentId),
        // A resend reuses its row, so the time of the last attempt orders notices.
        sql`(${laterNotices.dueAt}, ${laterNotices.sequenceNo}) > (${notices.dueAt}, ${notices.sequenceNo})`,
        ne(laterNotices.channel, 'push'),
      ),
    );
  const failedNoticeQuery = db
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.shipmentId, shipments.id),
        eq(notices.status, 'failed'),
        ne(notices.channel, 'push'),
        gt(notices.createdAt, addFullDays(now, -FAILED_NOTICE_ALERT_DAYS)),
        or(isShipmentReady, eq(notices.kind, 'delivered')),
        notExists(laterNoticeQuery),
      ),
    );
  return exists(failedNoticeQuery);
}

function matchAlert(db: Executor, alert: ShipmentAlert, now: Date): SQL | undefined {
  return alert === 'notice_failed'
    ? matchFailedNotice(db, now)
    : and(isShipmentReady, lte(shipments.readyAt, addFullDays(now, -PICKUP_WINDOW_DAYS)));
}

function matchShipmentSearch(search = ''): SQL | undefined {
  const { contact } = normalizeContact(search);
  const contactColumn = contact?.kind === 'email' ? shipments.recipientEmail : shipments.recipientPhone;
  // An order reference can look like a phone number, so a contact does not rule out the other fields.
  return or(contact && eq(contactColumn, contact.value), matchSearchWords(shipments.searchText, search));
}

export function selectSummaryPage(db: Executor, query: ShipmentSearchQuery, now: Date): Promise<SummaryRow[]> {
  return db
    .select(summarySelection)
    .from(shipments)
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .innerJoin(points, eq(points.id, shipments.pointId))
    .where(
      and(
        matchShipmentSearch(query.search),
        query.status && eq(shipments.status, query.status),
        query.alert && matchAlert(db, query.alert, now),
        query.merchantId ? eq(shipments.merchantId, query.merchantId) : undefined,
        matchRowsAfterCursor(shipments, query.cursor),
      ),
    )
    .orderBy(desc(shipments.sequenceNo))
    .limit(query.limit + 1);
}

export function countAlerts(db: Executor, alert: ShipmentAlert, now: Date): Promise<number> {
  return db.$count(shipments, matchAlert(db, alert, now));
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
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .innerJoin(points, eq(points.id, shipments.pointId))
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

/** The new codeVersion lets a session that cached the old code retrieve this one. */
export async function updatePickupSecrets(
  tx: Transaction,
  shipmentId: string,
  secrets: Pick<typeof shipments.$inferSelect, 'pickupNonce' | 'pickupCodeHash' | 'pickupTokenHash'>,
): Promise<void> {
  await tx
    .update(shipments)
    .set({ ...secrets, codeVersion: sql`${shipments.codeVersion} + 1`, codeAttempts: 0 })
    .where(eq(shipments.id, shipmentId));
}
