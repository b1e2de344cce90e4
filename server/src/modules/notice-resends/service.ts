import { addFullDays, RESEND_COOLDOWN_SECONDS } from '@cornerpost/contracts';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { OperatorCaller } from '../../callers';
import { runTransaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { assertCanNotify, queueNotices, requeueFailedNotice } from '../notices/service';
import { lockReadyShipment } from '../transitions/service';
import { selectResendTimesAfter } from './queries';

const MAX_RESENDS_PER_DAY = 5;

export async function resendReadyNotice(
  deps: Dependencies,
  operator: OperatorCaller,
  shipmentId: string,
): Promise<void> {
  await runTransaction(deps.db, async (tx) => {
    await lockReadyShipment(tx, operator.pointId, shipmentId);
    await assertCanNotify(tx, { shipmentId, kind: 'ready' });

    const now = deps.clock.now();
    const resendTimes = await selectResendTimesAfter(tx, shipmentId, addFullDays(now, -1));
    // A repeated tap, or a retry after a timeout, is answered by the notice that is already on its way.
    if (resendTimes.some((time) => differenceInSeconds(now, time) < RESEND_COOLDOWN_SECONDS)) {
      return;
    }
    const oldestCountedTime = resendTimes[MAX_RESENDS_PER_DAY - 1];
    if (oldestCountedTime) {
      throw new DomainError('rate_limited', `The limit is ${MAX_RESENDS_PER_DAY} resends per shipment in 24 h`, {
        retryAfter: differenceInSeconds(addFullDays(oldestCountedTime, 1), now, { roundingMethod: 'ceil' }),
      });
    }
    await queueNotices(deps, tx, { shipmentId, kind: 'ready', isResend: true });
  });
}

/** Repeating a resend changes nothing, so a client can retry it. */
export async function resendFailedNotice(deps: Dependencies, actorUserId: string, noticeId: string): Promise<void> {
  await runTransaction(deps.db, async (tx) => {
    const notice = await requeueFailedNotice(deps, tx, noticeId);
    if (notice) {
      const at = deps.clock.now();
      await recordAuditEntry(tx, { action: 'shipment.notice_resent', actorUserId, targetId: notice.shipmentId, at });
    }
  });
}
