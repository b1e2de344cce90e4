import type { Notice, NoticeKind, NotifyChannel, ShipmentStatus } from '@cornerpost/contracts';
import { addSeconds } from 'date-fns/addSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import type { Executor, Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError, requireFound } from '../../errors';
import type { SendError } from '../../messaging/senders';
import { listPushDevices } from '../push-tokens/service';
import {
  deleteQueuedNotices,
  insertNoticeWithJob,
  markNoticeFailed,
  requeueNotice,
  requeueNoticesDueBefore,
  selectNoticeForUpdate,
  selectRecipient,
  selectShipmentNotices,
  type NoticeRow,
  type Recipient,
} from './queries';

export { deleteShipmentNotices as eraseNotices } from './queries';

const RETRY_DELAYS_SECONDS = [10, 5 * 60, 60 * 60];
// Far longer than an attempt can take.
const STALLED_AFTER_MINUTES = 2;

interface NoticeRequest {
  shipmentId: string;
  kind: NoticeKind;
  isResend?: boolean;
}

/** The user's chosen channel, else e-mail, else WhatsApp. */
function chooseChannel({ notifyChannel, addresses }: Recipient): NotifyChannel | undefined {
  const channels: NotifyChannel[] = [notifyChannel ?? 'email', 'email', 'whatsapp'];
  return channels.find((channel) => addresses[channel]);
}

function assertCanAnnounce(kind: NoticeKind, status: ShipmentStatus): void {
  if (kind !== 'delivered' && status !== 'ready') {
    throw new DomainError('invalid_status', `shipment.status is ${status}; a ${kind} notice needs ready`, { status });
  }
}

/** Throws unless a notice of this kind would be true and has an address to go to. */
export async function assertCanNotify(db: Executor, { shipmentId, kind }: NoticeRequest): Promise<void> {
  const recipient = await selectRecipient(db, shipmentId);
  assertCanAnnounce(kind, recipient.shipmentStatus);
  if (!chooseChannel(recipient)) {
    throw new DomainError('recipient_unreachable', `shipment ${shipmentId} has no recipient contact`);
  }
}

/** Queues a notice on the recipient's channel, if they have one, and a push notice for each of their devices. */
export async function queueNotices(
  deps: Dependencies,
  tx: Transaction,
  { shipmentId, kind, isResend = false }: NoticeRequest,
): Promise<void> {
  const recipient = await selectRecipient(tx, shipmentId);
  const notice = { shipmentId, kind, isResend, createdAt: deps.clock.now() };
  const channel = chooseChannel(recipient);
  if (channel) {
    await insertNoticeWithJob(tx, { ...notice, channel, pushSessionId: null, canFallBack: true });
  }
  if (deps.pushSender && recipient.userId && kind !== 'reminder') {
    for (const { sessionId } of await listPushDevices(tx, recipient.userId)) {
      await insertNoticeWithJob(tx, { ...notice, channel: 'push', pushSessionId: sessionId, canFallBack: false });
    }
  }
}

async function queueFallback(
  tx: Transaction,
  { shipmentId, kind, channel: failedChannel }: NoticeRow,
  createdAt: Date,
): Promise<void> {
  const channel = failedChannel === 'email' ? 'whatsapp' : 'email';
  const { addresses } = await selectRecipient(tx, shipmentId);
  if (addresses[channel]) {
    const notice = { shipmentId, kind, isResend: false, createdAt };
    await insertNoticeWithJob(tx, { ...notice, channel, pushSessionId: null, canFallBack: false });
  }
}

/** Schedules the next attempt or, if there is none, fails the notice and queues it on the other channel. */
export async function recordSendFailure(
  { clock }: Dependencies,
  tx: Transaction,
  noticeId: string,
  error: SendError,
): Promise<void> {
  const notice = await selectNoticeForUpdate(tx, noticeId);
  // An account deletion or a contact correction can remove a notice during its attempt.
  if (!notice) {
    return;
  }
  const retryDelaySeconds = error.isPermanent ? undefined : RETRY_DELAYS_SECONDS[notice.attempts - 1];
  if (retryDelaySeconds) {
    const dueAt = addSeconds(clock.now(), retryDelaySeconds);
    await requeueNotice(tx, noticeId, { lastError: error.message, dueAt }, dueAt);
    return;
  }
  await markNoticeFailed(tx, noticeId, error.message);
  if (notice.canFallBack) {
    await queueFallback(tx, notice, clock.now());
  }
}

/** An interrupted attempt is already counted, so running its job again sends nothing. This queues the next one. */
export async function requeueStalledNotices({ db, clock }: Dependencies): Promise<void> {
  await requeueNoticesDueBefore(db, subMinutes(clock.now(), STALLED_AFTER_MINUTES), clock.now());
}

export async function listShipmentNotices(db: Executor, shipmentId: string): Promise<Notice[]> {
  const rows = await selectShipmentNotices(db, shipmentId);
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

/** Gives a failed notice a new series of attempts and returns it. Returns null for a notice in another status. */
export async function requeueFailedNotice(
  { clock }: Dependencies,
  tx: Transaction,
  noticeId: string,
): Promise<NoticeRow | null> {
  const notice = requireFound(await selectNoticeForUpdate(tx, noticeId), `notice ${noticeId}`);
  if (notice.status !== 'failed') {
    return null;
  }
  await assertCanNotify(tx, notice);
  const recipient = await selectRecipient(tx, notice.shipmentId);
  // A contact correction or a sign-in since the failure can leave the notice's channel without an address.
  const keepsChannel = notice.channel === 'push' || recipient.addresses[notice.channel];
  const channel = keepsChannel ? notice.channel : chooseChannel(recipient);
  await requeueNotice(tx, noticeId, { channel, attempts: 0, dueAt: clock.now() });
  return notice;
}

/** For a ready shipment whose contact the transaction has corrected. */
export async function replaceReadyNotice(deps: Dependencies, tx: Transaction, shipmentId: string): Promise<void> {
  await deleteQueuedNotices(tx, shipmentId);
  await queueNotices(deps, tx, { shipmentId, kind: 'ready' });
}
