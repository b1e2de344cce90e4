import { getPickupDeadline } from '@cornerpost/contracts';
import { runTransaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import type { NoticeJob } from '../../jobs/queue';
import { sendNoticeMessage } from '../../messaging/notice';
import { SendError, type NoticeContent } from '../../messaging/senders';
import { hashToken } from '../../secrets';
import { getRecipient, recordSendFailure } from '../notices/service';
import { derivePickupToken } from '../pickup-codes/service';
import { listPushDevices } from '../push-tokens/service';
import { claimAttempt, deleteNotice, markNoticeSent, selectNoticeParcel, type ClaimedNotice } from './queries';

/** Returns null if the notice announces a parcel that is no longer ready. */
async function loadContent(
  { db, config }: Dependencies,
  { shipmentId, kind }: ClaimedNotice,
): Promise<NoticeContent | null> {
  const { pickupNonce, readyAt, requireId, ...parcel } = await selectNoticeParcel(db, shipmentId);
  if (kind === 'delivered') {
    return { ...parcel, kind };
  }
  if (!pickupNonce || !readyAt) {
    return null;
  }
  const pickupToken = derivePickupToken(config.keys, pickupNonce);
  return { ...parcel, kind, requireId, pickupToken, pickupDeadline: getPickupDeadline(readyAt) };
}

async function resolveAddress(
  { db }: Dependencies,
  { shipmentId, channel, pushSessionId }: ClaimedNotice,
): Promise<string | null> {
  const { addresses, userId } = await getRecipient(db, shipmentId);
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
  // Content before address: a contact correction in between must not send the new link to the old contact.
  const content = await loadContent(deps, notice);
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
    messageId = await sendNoticeMessage(deps, { ...notice, address, content });
  } catch (error) {
    return handleSendError(deps, notice.id, error);
  }
  await markNoticeSent(deps.db, notice.id, messageId ? hashToken(messageId) : null);
}
