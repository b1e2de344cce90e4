import type { ShipmentStatus, Size } from '@cornerpost/contracts';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { lockers, merchants, shipmentEvents, shipments } from '../../db/schema';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

interface LabelRow {
  id: string;
  pointId: string;
  status: ShipmentStatus;
  size: Size;
  recipientName: string | null;
  merchantName: string;
}

const selectByLabelStatement = prepareStatement('select_shipment_by_label', (db) =>
  db
    .select({
      id: shipments.id,
      pointId: shipments.pointId,
      status: shipments.status,
      size: shipments.size,
      recipientName: shipments.recipientName,
      merchantName: merchants.name,
    })
    .from(shipments)
    .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
    .where(eq(shipments.trackingNo, bindParameter('trackingNo'))),
);

export async function selectShipmentByLabel(db: Executor, trackingNo: string): Promise<LabelRow | undefined> {
  const [shipment] = await selectByLabelStatement(db, { trackingNo });
  return shipment;
}

/** Selects the label of a received shipment's locker or, once it has left, of the locker that it was received into. */
export async function selectLockerLabel(db: Executor, shipmentId: string): Promise<string> {
  const rows = await db
    .select({ label: sql<string>`coalesce(${lockers.label}, ${shipmentEvents.lockerLabel})` })
    .from(shipments)
    .innerJoin(shipmentEvents, and(eq(shipmentEvents.shipmentId, shipments.id), eq(shipmentEvents.type, 'ready')))
    .leftJoin(lockers, eq(lockers.id, shipments.lockerId))
    .where(eq(shipments.id, shipmentId));
  return getOnlyRow(rows).label;
}
