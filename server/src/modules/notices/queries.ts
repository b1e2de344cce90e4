import type { Notice, NotifyChannel, ShipmentStatus } from '@cornerpost/contracts';
import { and, eq, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { notices, shipments, users } from '../../db/schema';
import { noticeSelection, recipientSelection } from '../../db/selections';
import { bindColumns, bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';
import { buildAddJobCall } from '../../jobs/queue';

export type NoticeRow = typeof notices.$inferSelect;

type NewNotice = Pick<
  NoticeRow,
  'shipmentId' | 'channel' | 'kind' | 'pushSessionId' | 'canFallBack' | 'isResend' | 'createdAt'
>;

export interface Recipient {
  shipmentStatus: ShipmentStatus;
  userId: string | null;
  notifyChannel: NotifyChannel | null;
  addresses: Record<NotifyChannel, string | null>;
}

const isNoticeQueued = sql`${notices.status} = 'queued'`;

/** For a `returning` clause: queues the job for the next attempt of each written notice. */
function buildSendJobCall(runAt?: SQLWrapper): SQL {
  const payload = sql`json_build_object('noticeId', ${notices.id}, 'attempt', ${notices.attempts} + 1)`;
  // A morning's reminders are queued together, and must not delay the notices of parcels that arrive meanwhile.
  const priority = sql`case when ${notices.kind} = 'reminder' then 1 else 0 end`;
  return sql`case when ${notices.channel} = 'email'
    then ${buildAddJobCall('send_email_notice', payload, runAt, priority)}
    else ${buildAddJobCall('send_phone_notice', payload, runAt, priority)} end`;
}

const selectRecipientStatement = prepareStatement('select_notice_recipient', (db) =>
  db
    .select({ shipmentStatus: shipments.status, notifyChannel: users.notifyChannel, ...recipientSelection })
    .from(shipments)
    .leftJoin(users, eq(users.id, shipments.recipientUserId))
    .where(eq(shipments.id, bindParameter('shipmentId'))),
);

export async function selectRecipient(db: Executor, shipmentId: string): Promise<Recipient> {
  return getOnlyRow(await selectRecipientStatement(db, { shipmentId }));
}

const insertNoticeStatement = prepareStatement('insert_notice', (db) =>
  db
    .insert(notices)
    .values({
      ...bindColumns('shipmentId', 'channel', 'kind', 'pushSessionId', 'canFallBack', 'isResend', 'createdAt'),
      dueAt: bindParameter('createdAt'),
    })
    .returning({ jobId: buildSendJobCall() }),
);

export async function insertNoticeWithJob(tx: Transaction, notice: NewNotice): Promise<void> {
  await insertNoticeStatement(tx, notice);
}

export async function selectNoticeForUpdate(tx: Transaction, noticeId: string): Promise<NoticeRow | undefined> {
  const [notice] = await tx.select().from(notices).where(eq(notices.id, noticeId)).for('update');
  return notice;
}

export function selectShipmentNotices(db: Executor, shipmentId: string): Promise<Pick<NoticeRow, keyof Notice>[]> {
  return db.select(noticeSelection).from(notices).where(eq(notices.shipmentId, shipmentId)).orderBy(notices.sequenceNo);
}

export async function markNoticeFailed(tx: Transaction, noticeId: string, lastError: string): Promise<void> {
  await tx.update(notices).set({ status: 'failed', lastError, canFallBack: false }).where(eq(notices.id, noticeId));
}

/** Without `runAt` the job is due at once. */
export async function requeueNotice(
  tx: Transaction,
  noticeId: string,
  changes: Partial<NoticeRow> & { dueAt: Date },
  runAt?: Date,
): Promise<void> {
  await tx
    .update(notices)
    .set({ ...changes, status: 'queued' })
    .where(eq(notices.id, noticeId))
    .returning({ jobId: buildSendJobCall(runAt && sql`${runAt}`) });
}

export async function requeueNoticesDueBefore(db: Executor, cutoff: Date, now: Date): Promise<void> {
  await db
    .update(notices)
    .set({ dueAt: now })
    .where(and(isNoticeQueued, lt(notices.dueAt, cutoff)))
    .returning({ jobId: buildSendJobCall() });
}

export async function deleteQueuedNotices(tx: Transaction, shipmentId: string): Promise<void> {
  await tx.delete(notices).where(and(eq(notices.shipmentId, shipmentId), isNoticeQueued));
}

export async function deleteShipmentNotices(tx: Transaction, shipmentIds: string[]): Promise<void> {
  await tx.delete(notices).where(sql`${notices.shipmentId} = any(${sql.param(shipmentIds)})`);
}
