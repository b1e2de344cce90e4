import { canTransition, getTransitionEvents, isFinalStatus, type ShipmentStatus } from '@cornerpost/contracts';
import type { Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError, requireFound } from '../../errors';
import type { Keys } from '../../secrets';
import { queueNotices } from '../notices/service';
import { generatePickupSecrets } from '../pickup-codes/service';
import {
  insertShipmentWithEvents,
  lockShipmentById,
  updateStateWithEvents,
  type LockedShipment,
  type NewShipmentRow,
  type ShipmentState,
} from './queries';

export { lockShipmentByCodeHash, lockShipmentById, lockShipmentByTrackingNo, type LockedShipment } from './queries';

type Transition = { actorUserId: string | null } & (
  { to: 'ready'; lockerId: string } | { to: 'in_transit' | 'delivered' | 'cancelled' | 'returned' }
);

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
  await updateStateWithEvents(tx, shipment.id, state, {
    eventTypes: getTransitionEvents(shipment.status, to),
    eventLockerId: state.lockerId ?? shipment.lockerId,
    actorUserId,
    at,
  });
  if (to === 'ready' || to === 'delivered') {
    await queueNotices(deps, tx, { shipmentId: shipment.id, kind: to });
  }
}

/** Writes a shipment in its first status, with that status's event and queued jobs. */
export async function recordCreation(
  tx: Transaction,
  shipment: NewShipmentRow,
  actorUserId: string | null,
): Promise<void> {
  await insertShipmentWithEvents(tx, shipment, {
    eventTypes: ['created'],
    eventLockerId: null,
    actorUserId,
    at: shipment.createdAt,
  });
}
