import { getAgeDays, getPickupDeadline, isReturnDue, type Inventory, type InventoryItem } from '@cornerpost/contracts';
import type { OperatorCaller } from '../../callers';
import { runTransaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { isShipmentLocked, resetOperatorAttempts, resetShipmentAttempts } from '../code-attempts/service';
import { storeIdDocument } from '../id-documents/service';
import { listFreeLockers, reserveLocker } from '../lockers/service';
import { getPoint } from '../points/service';
import { lockReadyShipment, transitionShipment } from '../transitions/service';
import { selectHeldParcels, updateShipmentLocker, type HeldParcelRow } from './queries';

function toInventoryItem({ shipmentId, readyAt, codeAttempts, ...row }: HeldParcelRow, now: Date): InventoryItem {
  return {
    shipmentId,
    ...row,
    readyAt: readyAt.toISOString(),
    ageDays: getAgeDays(readyAt, now),
    isReturnDue: isReturnDue(readyAt, now),
    isLocked: isShipmentLocked({ codeAttempts }),
  };
}

export async function getInventory({ db, clock }: Dependencies, pointId: string): Promise<Inventory> {
  const [point, rows, freeLockers] = await Promise.all([
    getPoint(db, pointId),
    selectHeldParcels(db, pointId),
    listFreeLockers(db, pointId),
  ]);
  const now = clock.now();
  const items = rows.map((row) => toInventoryItem(row, now));
  return { items, point, freeLockers, lockerCount: items.length + freeLockers.length };
}

export async function reassignLocker(
  { db }: Dependencies,
  operator: OperatorCaller,
  shipmentId: string,
  lockerId: string,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const shipment = await lockReadyShipment(tx, operator.pointId, shipmentId);
    // A retry after a timeout finds the parcel already moved.
    if (shipment.lockerId !== lockerId) {
      const locker = await reserveLocker(tx, lockerId, shipment);
      await updateShipmentLocker(tx, shipment.id, locker.id);
    }
  });
}

export async function releaseForReturn(
  deps: Dependencies,
  operator: OperatorCaller,
  shipmentId: string,
): Promise<void> {
  await runTransaction(deps.db, async (tx) => {
    const shipment = await lockReadyShipment(tx, operator.pointId, shipmentId);
    if (!isReturnDue(shipment.readyAt, deps.clock.now())) {
      const deadline = getPickupDeadline(shipment.readyAt).toISOString();
      throw new DomainError('return_not_due', `shipment ${shipmentId} can be returned from ${deadline}`);
    }
    await transitionShipment(deps, tx, shipment, { to: 'returned', actorUserId: operator.userId });
  });
}

/** Records the collector's ID and clears both wrong-code counters. The hand-over still needs the code. */
export async function verifyCollectorId(
  deps: Dependencies,
  { userId, pointId }: OperatorCaller,
  shipmentId: string,
  idNumber: string,
): Promise<void> {
  await runTransaction(deps.db, async (tx) => {
    await lockReadyShipment(tx, pointId, shipmentId);
    await storeIdDocument(deps, tx, { shipmentId, idNumber });
    await resetShipmentAttempts(tx, shipmentId);
    await resetOperatorAttempts(tx, userId);
    await recordAuditEntry(tx, {
      action: 'shipment.id_verified',
      actorUserId: userId,
      targetId: shipmentId,
      at: deps.clock.now(),
    });
  });
}
