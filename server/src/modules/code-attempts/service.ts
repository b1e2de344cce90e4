import { MAX_CODE_ATTEMPTS, type HandoverLookup } from '@cornerpost/contracts';
import { subMinutes } from 'date-fns/subMinutes';
import type { OperatorCaller } from '../../callers';
import type { Transaction } from '../../db/client';
import { acquireLocks } from '../../db/locks';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { hashPickupCode } from '../pickup-codes/service';
import { lockReadyShipment, lockShipmentByCodeHash, type LockedShipment } from '../transitions/service';
import { deleteOperatorFailures, insertOperatorFailure, selectOperatorFailures, updateCodeAttempts } from './queries';

// A wrong code alone identifies no shipment, so there are two counters:
// one on the selected shipment, and one on the operator for attempts without a selection.

/** Both the window in which an operator's failures count and the duration of the lock that they cause. */
const OPERATOR_LOCK_MINUTES = 10;

export function isShipmentLocked({ codeAttempts }: { codeAttempts: number }): boolean {
  return codeAttempts >= MAX_CODE_ATTEMPTS;
}

function createLockedError(): DomainError {
  return new DomainError('pickup_locked', `Code entry is locked after ${MAX_CODE_ATTEMPTS} wrong codes; verify an ID`);
}

function createWrongCodeError(failureCount: number): DomainError {
  const triesLeft = MAX_CODE_ATTEMPTS - failureCount;
  return triesLeft > 0
    ? new DomainError('invalid_pickup_code', 'code does not match', { triesLeft })
    : createLockedError();
}

async function isOperatorLocked(tx: Transaction, operatorId: string, now: Date): Promise<boolean> {
  const failures = await selectOperatorFailures(tx, operatorId);
  const isLatestRecent = failures[0] !== undefined && failures[0].failedAt > subMinutes(now, OPERATOR_LOCK_MINUTES);
  return failures.length >= MAX_CODE_ATTEMPTS && isLatestRecent;
}

/** Returns the number of failures in the window, this one included. */
async function recordOperatorFailure(tx: Transaction, operatorId: string, now: Date): Promise<number> {
  await deleteOperatorFailures(tx, operatorId, subMinutes(now, OPERATOR_LOCK_MINUTES));
  await insertOperatorFailure(tx, operatorId, now);
  return (await selectOperatorFailures(tx, operatorId)).length;
}

/** Locks the shipment that the code belongs to. A wrong code is counted, and its error returned for `runCountedAttempt`. */
export async function checkPickupCode(
  deps: Dependencies,
  tx: Transaction,
  { userId, pointId }: OperatorCaller,
  { code, shipmentId }: HandoverLookup,
): Promise<LockedShipment | DomainError> {
  // Parallel attempts are counted one by one: this lock orders the operator's, the row lock the shipment's.
  await acquireLocks(tx, [`code-attempts:${userId}`]);
  const now = deps.clock.now();
  if (await isOperatorLocked(tx, userId, now)) {
    throw createLockedError();
  }

  const codeHash = hashPickupCode(deps.config.keys, pointId, code);
  const shipment = shipmentId
    ? await lockReadyShipment(tx, pointId, shipmentId)
    : await lockShipmentByCodeHash(tx, pointId, codeHash);
  if (!shipment) {
    return createWrongCodeError(await recordOperatorFailure(tx, userId, now));
  }
  if (isShipmentLocked(shipment)) {
    throw createLockedError();
  }
  if (!shipment.pickupCodeHash?.equals(codeHash)) {
    await updateCodeAttempts(tx, shipment.id, shipment.codeAttempts + 1);
    return createWrongCodeError(shipment.codeAttempts + 1);
  }
  return shipment;
}

export async function resetOperatorAttempts(tx: Transaction, operatorId: string): Promise<void> {
  await deleteOperatorFailures(tx, operatorId);
}

export async function resetShipmentAttempts(tx: Transaction, shipmentId: string): Promise<void> {
  await updateCodeAttempts(tx, shipmentId, 0);
}
