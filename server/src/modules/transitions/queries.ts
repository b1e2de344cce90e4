import type { ShipmentEventType, ShipmentStatus, Size } from '@cornerpost/contracts';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { lockers, shipmentEvents, shipments } from '../../db/schema';
import { isShipmentReady } from '../../db/selections';
import { bindColumns, bindParameter, prepareStatement, type Statement } from '../../db/statements';

/** The columns that change with the status. */
export interface ShipmentState {
  status: ShipmentStatus;
  lockerId: string | null;
  pickupNonce: Buffer | null;
  pickupCodeHash: Buffer | null;
  pickupTokenHash: Buffer | null;
  readyAt: Date | null;
  deliveredAt: Date | null;
  closedAt: Date | null;
}

/** A shipment whose row the current transaction has locked. */
export interface LockedShipment extends Omit<ShipmentState, 'pickupNonce' | 'deliveredAt' | 'closedAt'> {
  id: string;
  merchantId: string;
  pointId: string;
  size: Size;
  requireId: boolean;
  codeAttempts: number;
}

interface NewEvent {
  shipmentId: string;
  type: ShipmentEventType;
  actorUserId: string | null;
  pointId: string | null;
  lockerId: string | null;
  at: Date;
}

function prepareLockStatement(name: string, condition: SQL | undefined): Statement<LockedShipment[]> {
  return prepareStatement(name, (db) =>
    db
      .select({
        id: shipments.id,
        merchantId: shipments.merchantId,
        pointId: shipments.pointId,
        size: shipments.size,
        requireId: shipments.requireId,
        codeAttempts: shipments.codeAttempts,
        status: shipments.status,
        lockerId: shipments.lockerId,
        readyAt: shipments.readyAt,
        pickupCodeHash: shipments.pickupCodeHash,
        pickupTokenHash: shipments.pickupTokenHash,
      })
      .from(shipments)
      .where(condition)
      .for('no key update'),
  );
}

const lockByIdStatement = prepareLockStatement('lock_shipment_by_id', eq(shipments.id, bindParameter('shipmentId')));

export async function lockShipmentById(tx: Transaction, shipmentId: string): Promise<LockedShipment | undefined> {
  const [shipment] = await lockByIdStatement(tx, { shipmentId });
  return shipment;
}

const lockByTrackingNoStatement = prepareLockStatement(
  'lock_shipment_by_tracking_no',
  eq(shipments.trackingNo, bindParameter('trackingNo')),
);

export async function lockShipmentByTrackingNo(
  tx: Transaction,
  trackingNo: string,
): Promise<LockedShipment | undefined> {
  const [shipment] = await lockByTrackingNoStatement(tx, { trackingNo });
  return shipment;
}

const lockByCodeStatement = prepareLockStatement(
  'lock_shipment_by_code',
  and(
    isShipmentReady,
    eq(shipments.pointId, bindParameter('pointId')),
    eq(shipments.pickupCodeHash, bindParameter('codeHash')),
  ),
);

export async function lockShipmentByCodeHash(
  tx: Transaction,
  pointId: string,
  codeHash: Buffer,
): Promise<LockedShipment | undefined> {
  const [shipment] = await lockByCodeStatement(tx, { pointId, codeHash });
  return shipment;
}

const updateStateStatement = prepareStatement('update_shipment_state', (db) =>
  db
    .update(shipments)
    .set(
      bindColumns(
        'status',
        'lockerId',
        'pickupNonce',
        'pickupCodeHash',
        'pickupTokenHash',
        'readyAt',
        'deliveredAt',
        'closedAt',
      ),
    )
    .where(eq(shipments.id, bindParameter('shipmentId'))),
);

export async function updateState(tx: Transaction, shipmentId: string, state: ShipmentState): Promise<void> {
  await updateStateStatement(tx, { shipmentId, ...state });
}

const insertEventStatement = prepareStatement('insert_shipment_event', (db) =>
  db.insert(shipmentEvents).values({
    ...bindColumns('shipmentId', 'type', 'actorUserId', 'pointId', 'at'),
    // The label is copied because the locker can be removed later.
    lockerLabel: sql`(select ${lockers.label} from ${lockers} where ${lockers.id} = ${bindParameter('lockerId')})`,
  }),
);

export async function insertEvent(tx: Transaction, event: NewEvent): Promise<void> {
  await insertEventStatement(tx, event);
}
