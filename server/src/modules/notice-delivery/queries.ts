import type { NoticeChannel, NoticeKind, NotifyChannel, Point } from '@cornerpost/contracts';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { merchants, notices, points, shipments, users } from '../../db/schema';
import { parcelSelection, recipientSelection } from '../../db/selections';
import { bindParameter, prepareStatement } from '../../db/statements';
import type { NoticeJob } from '../../jobs/queue';

/** A notice with its parcel and its recipient. */
export interface ClaimedNotice {
  id: string;
  shipmentId: string;
  channel: NoticeChannel;
  kind: NoticeKind;
  pushSessionId: string | null;
  trackingNo: string;
  merchantName: string;
  point: Point;
  requireId: boolean;
  readyAt: Date | null;
  /** Null unless the parcel is ready. */
  pickupNonce: Buffer | null;
  userId: string | null;
  addresses: Record<NotifyChannel, string | null>;
}

const claimAttemptStatement = prepareStatement('claim_notice_attempt', (db) => {
  const claimedNotice = db.$with('claimed_notice').as(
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
      .returning(),
  );
  return db
    .with(claimedNotice)
    .select({
      id: claimedNotice.id,
      shipmentId: claimedNotice.shipmentId,
      channel: claimedNotice.channel,
      kind: claimedNotice.kind,
      pushSessionId: claimedNotice.pushSessionId,
      ...parcelSelection,
      pickupNonce: shipments.pickupNonce,
      ...recipientSelection,
    })
    .from(claimedNotice)
    .innerJoin(shipments, eq(shipments.id, claimedNotice.shipmentId))
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .innerJoin(points, eq(points.id, shipments.pointId))
    .leftJoin(users, eq(users.id, shipments.recipientUserId));
});

/**
 * Counts the attempt. Of several jobs for one attempt, only the first gets the notice.
 * The nonce and the addresses come from one snapshot, so a contact correction never sends its new link to the old contact.
 */
export async function claimAttempt(db: Executor, job: NoticeJob, now: Date): Promise<ClaimedNotice | undefined> {
  const [notice] = await claimAttemptStatement(db, { ...job, now });
  return notice;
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
