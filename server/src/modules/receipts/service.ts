import {
  getInitials,
  isOnTheWay,
  listFittingLockers,
  type Receipt,
  type ReceiptMatch,
  type ReceiptRequest,
  type ShipmentStatus,
} from '@cornerpost/contracts';
import type { OperatorCaller } from '../../callers';
import { runTransaction, type Executor } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { claimIdempotencyKey } from '../idempotency/service';
import { listFreeLockers, reserveLocker } from '../lockers/service';
import { createStatusError, lockShipmentByTrackingNo, transitionShipment } from '../transitions/service';
import { selectLockerLabel, selectShipmentByLabel } from './queries';

function assertAddressedToPoint<T extends { pointId: string }>(
  shipment: T | undefined,
  trackingNo: string,
  pointId: string,
): asserts shipment is T {
  if (!shipment) {
    throw new DomainError('unknown_label', `No shipment has trackingNo ${trackingNo}`);
  }
  if (shipment.pointId !== pointId) {
    throw new DomainError('point_mismatch', `trackingNo ${trackingNo} is not addressed to point ${pointId}`);
  }
}

async function assertOnTheWay(db: Executor, { id, status }: { id: string; status: ShipmentStatus }): Promise<void> {
  if (!isOnTheWay(status)) {
    const lockerLabel = status === 'ready' ? await selectLockerLabel(db, id) : undefined;
    throw createStatusError(status, 'created or in_transit', lockerLabel);
  }
}

export async function lookUpLabel(
  { db }: Dependencies,
  operator: OperatorCaller,
  trackingNo: string,
): Promise<ReceiptMatch> {
  const shipment = await selectShipmentByLabel(db, trackingNo);
  assertAddressedToPoint(shipment, trackingNo, operator.pointId);
  await assertOnTheWay(db, shipment);

  const { recipientName, merchantName, size } = shipment;
  const freeLockers = listFittingLockers(await listFreeLockers(db, operator.pointId), size);
  if (freeLockers.length === 0) {
    throw new DomainError('no_free_locker', `point ${operator.pointId} has no free locker of size ${size} or larger`);
  }
  return {
    trackingNo,
    recipientInitials: recipientName && getInitials(recipientName),
    merchantName,
    size,
    freeLockers,
  };
}

export function receiveParcel(
  deps: Dependencies,
  operator: OperatorCaller,
  input: ReceiptRequest,
  idempotencyKey?: string,
): Promise<Receipt> {
  return runTransaction(deps.db, async (tx) => {
    const shipment = await lockShipmentByTrackingNo(tx, input.trackingNo);
    assertAddressedToPoint(shipment, input.trackingNo, operator.pointId);
    const replayedId = await claimIdempotencyKey(deps, tx, {
      key: idempotencyKey,
      callerId: operator.userId,
      request: { operation: 'receiveParcel', input },
      resourceId: shipment.id,
    });
    if (replayedId) {
      return { shipmentId: replayedId, status: shipment.status, lockerLabel: await selectLockerLabel(tx, replayedId) };
    }

    await assertOnTheWay(tx, shipment);
    const locker = await reserveLocker(tx, input.lockerId, shipment);
    await transitionShipment(deps, tx, shipment, { to: 'ready', lockerId: locker.id, actorUserId: operator.userId });
    return { shipmentId: shipment.id, status: 'ready', lockerLabel: locker.label };
  });
}
