import { getPickupDeadline } from '@cornerpost/contracts';
import { runTransaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import type { NoticeJob } from '../../jobs/queue';
import { sendNoticeMessage } from '../../messaging/notice';
import { SendError, type NoticeContent } from '../../messaging/senders';
import { hashToken, type Keys } from '../../secrets';
import { recordSendFailure } from '../notices/service';
import { derivePickupToken } from '../pickup-codes/service';
import { listPushDevices } from '../push-tokens/service';
import { claimAttempt, deleteNotice, markNoticeSent, type ClaimedNotice } from './queries';

/** Returns null if the notice announces a parcel that is no longer ready. */
function buildContent(keys: Keys, notice: ClaimedNotice): NoticeContent | null {
  const { kind, trackingNo, merchantName, point, requireId, readyAt, pickupNonce } = notice;
  if (kind === 'delivered') {
    return { kind, trackingNo, merchantName, point };
  }
  if (!pickupNonce || !readyAt) {
    return null;
  }
  const pickupToken = derivePickupToken(keys, pickupNonce);
  return { kind, trackingNo, merchantName, point, requireId, pickupToken, pickupDeadline: getPickupDeadline(readyAt) };
}

async function resolveAddress(
  { db }: Dependencies,
  { channel, addresses, userId, pushSessionId }: ClaimedNotice,
): Promise<string | null> {
  if (channel !== 'push') {
    return addresses[channel];
  }
  const devices = userId ? await listPushDevices(db, userId) : [];
  return devices.find(({ sessionId }) => sessionId === pushSessionId)?.token ?? null;
}

async function handleSendError(deps: Dependencies, noticeId: string, error: unknown): Promise<void> {
  deps.logger.warn({ error, noticeId }, 'notice not sent');
  const sendError = error instanceof SendError ? error : new SendError('Internal error', 'see the server log');
  await runTransaction(deps.db, (tx) => recordSendFailure(deps, tx, noticeId, sendError));
}

/** Makes one attempt to send a notice, and records the result. */
export async function sendNotice(deps: Dependencies, job: NoticeJob): Promise<void> {
  const notice = await claimAttempt(deps.db, job, deps.clock.now());
  if (!notice) {
    return;
  }
  const content = buildContent(deps.config.keys, notice);
  const address = await resolveAddress(deps, notice);
  if (!content || (notice.channel === 'push' && !address)) {
    return deleteNotice(deps.db, notice.id);
  }
  if (!address) {
    return handleSendError(
      deps,
      notice.id,
      new SendError('No contact', 'the recipient has none on this channel', true),
    );
  }

  let messageId: string | null;
  try {
    messageId = await sendNoticeMessage(deps, {
      channel: notice.channel,
      shipmentId: notice.shipmentId,
      address,
      content,
    });
  } catch (error) {
    return handleSendError(deps, notice.id, error);
  }
  await markNoticeSent(deps.db, notice.id, messageId ? hashToken(messageId) : null);
}
