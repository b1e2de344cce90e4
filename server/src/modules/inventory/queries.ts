import type { InventoryItem } from '@cornerpost/contracts';
import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { lockers, merchants, shipments } from '../../db/schema';
import { isShipmentReady } from '../../db/selections';
import { bindParameter, prepareStatement } from '../../db/statements';

export interface HeldParcelRow extends Omit<InventoryItem, 'readyAt' | 'ageDays' | 'isReturnDue' | 'isLocked'> {
  readyAt: Date;
  codeAttempts: number;
}

const selectHeldParcelsStatement = prepareStatement('select_held_parcels', (db) =>
  db
    .select({
      shipmentId: shipments.id,
      trackingNo: shipments.trackingNo,
      recipientName: shipments.recipientName,
      merchantName: merchants.name,
      lockerLabel: lockers.label,
      size: shipments.size,
      requireId: shipments.requireId,
      readyAt: shipments.readyAt,
      codeAttempts: shipments.codeAttempts,
    })
    .from(shipments)
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .innerJoin(lockers, eq(lockers.id, shipments.lockerId))
    .where(and(eq(shipments.pointId, bindParameter('pointId')), isShipmentReady))
    .orderBy(shipments.readyAt, shipments.sequenceNo),
);

export async function selectHeldParcels(db: Executor, pointId: string): Promise<HeldParcelRow[]> {
  // The constraint shipments_ready_is_complete guarantees readyAt.
  return (await selectHeldParcelsStatement(db, { pointId })) as HeldParcelRow[];
}

export async function updateShipmentLocker(tx: Transaction, shipmentId: string, lockerId: string): Promise<void> {
  await tx.update(shipments).set({ lockerId }).where(eq(shipments.id, shipmentId));
}
