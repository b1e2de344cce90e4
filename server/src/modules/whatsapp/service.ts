import { addSeconds } from 'date-fns/addSeconds';
import { runTransaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import type { WhatsAppFailureJob } from '../../jobs/queue';
import { createWhatsAppError } from '../../messaging/whatsApp';
import { hashToken } from '../../secrets';
import { recordSendFailure } from '../notices/service';
import type { MessageStatus } from './payload';
import { clearMessageIdHash, insertFailureJob } from './queries';

// Longer than a send can take, so the message id is stored by then.
const RECHECK_DELAY_SECONDS = 15;

/** Returns false if no notice awaits the status of this message. */
function applyFailure(deps: Dependencies, { messageIdHash, errorCode }: WhatsAppFailureJob): Promise<boolean> {
  return runTransaction(deps.db, async (tx) => {
    const noticeId = await clearMessageIdHash(tx, Buffer.from(messageIdHash, 'hex'));
    if (noticeId) {
      await recordSendFailure(deps, tx, noticeId, createWhatsAppError(errorCode));
    }
    return noticeId !== undefined;
  });
}

/** Statuses arrive repeated and out of order. The first final one decides, and `sent` is not final. */
export async function applyMessageStatus(deps: Dependencies, { id, status, errors }: MessageStatus): Promise<void> {
  if (status === 'delivered' || status === 'read') {
    await clearMessageIdHash(deps.db, hashToken(id));
  }
  if (status === 'failed') {
    const failure = { messageIdHash: hashToken(id).toString('hex'), errorCode: errors[0]?.code };
    deps.logger.warn({ errorCode: failure.errorCode }, 'WhatsApp message not delivered');
    // The webhook can arrive before the response that carries the message id.
    if (!(await applyFailure(deps, failure))) {
      await insertFailureJob(deps.db, failure, addSeconds(deps.clock.now(), RECHECK_DELAY_SECONDS));
    }
  }
}

export async function recheckWhatsAppFailure(deps: Dependencies, failure: WhatsAppFailureJob): Promise<void> {
  await applyFailure(deps, failure);
}
