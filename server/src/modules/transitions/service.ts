import {
  canTransition,
  getTransitionEvents,
  isFinalStatus,
  type ShipmentEventType,
  type ShipmentStatus,
} from '@cornerpost/contracts';
import type { Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError, requireFound } from '../../errors';
import type { Keys } from '../../secrets';
import { queueNotices } from '../notices/service';
import { generatePickupSecrets } from '../pickup-codes/service';
import { queueWebhooks } from '../webhooks/service';
import { insertEvent, lockShipmentById, updateState, type LockedShipment, type ShipmentState } from './queries';

export { lockShipmentByCodeHash, lockShipmentById, lockShipmentByTrackingNo, type LockedShipment } from './queries';

type Transition = { actorUserId: string | null } & (
  { to: 'ready'; lockerId: string } | { to: 'in_transit' | 'delivered' | 'cancelled' | 'returned' }
);

const POINT_EVENT_TYPES: ShipmentEventType[] = ['received', 'ready', 'delivered', 'returned'];

export function createStatusError(status: ShipmentStatus, expected: string, lockerLabel?: string): DomainError {
  return new DomainError('invalid_status', `shipment.status is ${status}; expected ${expected}`, {
    status,
    lockerLabel,
  });
}

/** Locks a parcel that the point holds. */
export async function lockReadyShipment(
  tx: Transaction,
  pointId: string,
  shipmentId: string,
): Promise<LockedShipment & { readyAt: Date }> {
  const row = await lockShipmentById(tx, shipmentId);
  const shipment = requireFound(row?.pointId === pointId ? row : null, `shipment ${shipmentId}`);
  if (shipment.status !== 'ready' || !shipment.readyAt) {
    throw createStatusError(shipment.status, 'ready');
  }
  return { ...shipment, readyAt: shipment.readyAt };
}

function getNextState(keys: Keys, shipment: LockedShipment, transition: Transition, now: Date): ShipmentState {
  const state: ShipmentState = {
    status: transition.to,
    lockerId: null,
    pickupNonce: null,
    pickupCodeHash: null,
    pickupTokenHash: shipment.pickupTokenHash,
    readyAt: shipment.readyAt,
    deliveredAt: transition.to === 'delivered' ? now : null,
    closedAt: isFinalStatus(transition.to) ? now : null,
  };
  return transition.to === 'ready'
    ? { ...state, ...generatePickupSecrets(keys, shipment.pointId), lockerId: transition.lockerId, readyAt: now }
    : state;
}

/** The only writer of `status`: checks the transition, then writes the state, the events and the queued jobs. */
export async function transitionShipment(
  deps: Dependencies,
  tx: Transaction,
  shipment: LockedShipment,
  transition: Transition,
): Promise<void> {
  const { to, actorUserId } = transition;
  if (!canTransition(shipment.status, to)) {
    throw createStatusError(shipment.status, `a status that can change to ${to}`);
  }

  const at = deps.clock.now();
  const state = getNextState(deps.config.keys, shipment, transition, at);
  await updateState(tx, shipment.id, state);

  for (const type of getTransitionEvents(shipment.status, to)) {
    const location = POINT_EVENT_TYPES.includes(type)
      ? { pointId: shipment.pointId, lockerId: state.lockerId ?? shipment.lockerId }
      : { pointId: null, lockerId: null };
    await insertEvent(tx, { shipmentId: shipment.id, type, actorUserId, at, ...location });
  }
  if (to === 'ready' || to === 'delivered') {
    await queueNotices(deps, tx, { shipmentId: shipment.id, kind: to });
  }
  await queueWebhooks(tx, shipment, to);
}

/** Records the first status of a shipment that the transaction has just inserted. */
export async function recordCreation(
  tx: Transaction,
  shipment: { id: string; merchantId: string; createdAt: Date },
  actorUserId: string | null,
): Promise<void> {
  await insertEvent(tx, {
    shipmentId: shipment.id,
    type: 'created',
    actorUserId,
    at: shipment.createdAt,
    pointId: null,
    lockerId: null,
  });
  await queueWebhooks(tx, shipment, 'created');
}
