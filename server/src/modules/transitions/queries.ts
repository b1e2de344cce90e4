import type { NewShipment, ShipmentEventType, ShipmentStatus, Size } from '@cornerpost/contracts';
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { shipments, webhookEndpoints } from '../../db/schema';
import { isShipmentReady } from '../../db/selections';
import { bindColumns, bindParameter, prepareStatement, type Statement } from '../../db/statements';
import { buildAddJobCall } from '../../jobs/queue';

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

export interface NewShipmentRow extends NewShipment {
  id: string;
  trackingNo: string;
  shareToken: string;
  merchantId: string;
  recipientUserId: string | null;
  createdAt: Date;
}

/** The events of one status change. */
interface NewEvents {
  /** In order. */
  eventTypes: ShipmentEventType[];
  actorUserId: string | null;
  /** The locker that the parcel enters or leaves. */
  eventLockerId: string | null;
  at: Date;
}

const POINT_EVENT_TYPES: ShipmentEventType[] = ['received', 'ready', 'delivered', 'returned'];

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

/**
 * Prepares one statement that writes a shipment's status, inserts its `NewEvents`,
 * and queues a webhook job for each endpoint of its merchant.
 */
function prepareStatusWrite(name: string, buildWrite: (db: Executor) => SQLWrapper): Statement<unknown> {
  const isPointEvent = inArray(sql`event.type`, POINT_EVENT_TYPES).inlineParams();
  // The label is copied because the locker can be removed later.
  const insertEvents = sql`
    insert into shipment_events (shipment_id, type, actor_user_id, at, point_id, locker_label)
    select shipment.id, event.type, ${bindParameter('actorUserId')}, ${bindParameter('at')},
      case when ${isPointEvent} then shipment.point_id end,
      case when ${isPointEvent} then (select label from lockers where id = ${bindParameter('eventLockerId')}) end
    from shipment, unnest(${bindParameter('eventTypes')}::shipment_event_type[]) with ordinality as event (type, position)
    order by event.position`;
  const { id, merchantId, pointId, status } = shipments;
  return prepareStatement(name, (db) => {
    const shipment = db
      .$with('shipment', { id, merchantId, pointId, status })
      .as(sql`${buildWrite(db).getSQL()} returning id, merchant_id, point_id, status`);
    const webhookPayload = sql`json_build_object(
      'endpointId', ${webhookEndpoints.id}, 'shipmentId', ${shipment.id}, 'status', ${shipment.status}, 'failureCount', 0
    )`;
    return db
      .with(shipment, db.$with('events', {}).as(insertEvents))
      .select({ jobId: buildAddJobCall('deliver_webhook', webhookPayload) })
      .from(shipment)
      .innerJoin(webhookEndpoints, eq(webhookEndpoints.merchantId, shipment.merchantId));
  });
}

const insertShipmentStatement = prepareStatusWrite('insert_shipment', (db) =>
  db.insert(shipments).values({
    ...bindColumns('id', 'trackingNo', 'shareToken', 'merchantId', 'orderRef', 'pointId', 'size', 'requireId'),
    ...bindColumns('recipientName', 'recipientPhone', 'recipientEmail', 'recipientUserId', 'createdAt'),
  }),
);

export async function insertShipmentWithEvents(
  tx: Transaction,
  shipment: NewShipmentRow,
  events: NewEvents,
): Promise<void> {
  await insertShipmentStatement(tx, { ...shipment, ...events });
}

const updateStateStatement = prepareStatusWrite('update_shipment_state', (db) =>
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

export async function updateStateWithEvents(
  tx: Transaction,
  shipmentId: string,
  state: ShipmentState,
  events: NewEvents,
): Promise<void> {
  await updateStateStatement(tx, { shipmentId, ...state, ...events });
}
