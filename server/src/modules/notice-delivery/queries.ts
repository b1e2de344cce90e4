import type { NoticeChannel, NoticeKind, Point } from '@cornerpost/contracts';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { merchants, notices, points, shipments } from '../../db/schema';
import { parcelSelection } from '../../db/selections';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';
import type { NoticeJob } from '../../jobs/queue';

export interface ClaimedNotice {
  id: string;
  shipmentId: string;
  channel: NoticeChannel;
  kind: NoticeKind;
  pushSessionId: string | null;
}

interface NoticeParcel {
  trackingNo: string;
  merchantName: string;
  point: Point;
  requireId: boolean;
  readyAt: Date | null;
  /** Null unless the parcel is ready. */
  pickupNonce: Buffer | null;
}

const claimAttemptStatement = prepareStatement('claim_notice_attempt', (db) =>
  db
    .update(notices)
    .set({ attempts: bindParameter('attempt'), dueAt: bindParameter('now') })
    .where(
      and(
        eq(notices.id, bindParameter('noticeId')),
        eq(notices.status, 'queued'),
        eq(sql`${notices.attempts} + 1`, bindParameter('attempt')),
      ),
    )
    .returning({
      id: notices.id,
      shipmentId: notices.shipmentId,
      channel: notices.channel,
      kind: notices.kind,
      pushSessionId: notices.pushSessionId,
    }),
);

/** Counts the attempt. Of several jobs for one attempt, only the first gets the notice. */
export async function claimAttempt(db: Executor, job: NoticeJob, now: Date): Promise<ClaimedNotice | undefined> {
  const [notice] = await claimAttemptStatement(db, { ...job, now });
  return notice;
}

const selectParcelStatement = prepareStatement('select_notice_parcel', (db) =>
  db
    .select({
      ...parcelSelection,
      pickupNonce: shipments.pickupNonce,
    })
    .from(shipments)
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .innerJoin(points, eq(points.id, shipments.pointId))
    .where(eq(shipments.id, bindParameter('shipmentId'))),
);

export async function selectNoticeParcel(db: Executor, shipmentId: string): Promise<NoticeParcel> {
  return getOnlyRow(await selectParcelStatement(db, { shipmentId }));
}

const markSentStatement = prepareStatement('mark_notice_sent', (db) =>
  db
    .update(notices)
    .set({ status: 'sent', messageIdHash: bindParameter('messageIdHash') })
    .where(eq(notices.id, bindParameter('noticeId'))),
);

export async function markNoticeSent(db: Executor, noticeId: string, messageIdHash: Buffer | null): Promise<void> {
  await markSentStatement(db, { noticeId, messageIdHash });
}

export async function deleteNotice(db: Executor, noticeId: string): Promise<void> {
  await db.delete(notices).where(eq(notices.id, noticeId));
}
