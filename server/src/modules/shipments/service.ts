import { randomInt, randomUUID } from 'node:crypto';
import {
  TRACKING_NO_ALPHABET,
  TRACKING_NO_LENGTH,
  type NewShipment,
  type Page,
  type Point,
  type Shipment,
  type ShipmentListQuery,
} from '@cornerpost/contracts';
import type { MerchantCaller } from '../../callers';
import { runTransaction, type Transaction } from '../../db/client';
import { createPage } from '../../db/pagination';
import type { Dependencies } from '../../dependencies';
import { DomainError, requireFound } from '../../errors';
import { generateToken } from '../../secrets';
import { claimIdempotencyKey } from '../idempotency/service';
import { findRecipientUserId } from '../recipients/service';
import { lockShipmentById, recordCreation, transitionShipment } from '../transitions/service';
import { selectDestination, selectShipment, selectShipmentPage, type ShipmentRow } from './queries';

function generateTrackingNo(): string {
  return Array.from(
    { length: TRACKING_NO_LENGTH },
    () => TRACKING_NO_ALPHABET[randomInt(TRACKING_NO_ALPHABET.length)],
  ).join('');
}

function toShipment({ config }: Dependencies, { id, shareToken, createdAt, ...row }: ShipmentRow): Shipment {
  // In Node 20, a literal that starts with a spread and then adds properties is several times slower.
  return { id, ...row, trackingUrl: `${config.publicUrl}/track/${shareToken}`, createdAt: createdAt.toISOString() };
}

export async function getShipment(deps: Dependencies, merchantId: string, shipmentId: string): Promise<Shipment> {
  return toShipment(
    deps,
    requireFound(await selectShipment(deps.db, merchantId, shipmentId), `shipment ${shipmentId}`),
  );
}

export async function listShipments(
  deps: Dependencies,
  merchantId: string,
  query: ShipmentListQuery,
): Promise<Page<Shipment>> {
  const rows = await selectShipmentPage(deps.db, merchantId, query);
  return createPage(
    rows.map((row) => toShipment(deps, row)),
    query.limit,
  );
}

/** Returns the point, if both it and the merchant take new shipments. */
async function requireActivePoint(
  tx: Transaction,
  merchantId: string,
  pointId: string,
): Promise<Pick<Point, 'name' | 'address' | 'city'>> {
  const destination = await selectDestination(tx, merchantId, pointId);
  if (!destination.isMerchantActive) {
    throw new DomainError('merchant_inactive', `merchant ${merchantId} is inactive`);
  }
  const point = requireFound(destination.point, `point ${pointId}`);
  if (!point.active) {
    throw new DomainError('point_inactive', `point ${pointId} is inactive`);
  }
  return point;
}

export async function createShipment(
  deps: Dependencies,
  { merchantId, userId }: MerchantCaller,
  input: NewShipment,
  idempotencyKey?: string,
): Promise<Shipment> {
  const row = await runTransaction<ShipmentRow>(deps.db, async (tx) => {
    const id = randomUUID();
    const replayedId = await claimIdempotencyKey(deps, tx, {
      key: idempotencyKey,
      callerId: userId ?? merchantId,
      request: { operation: 'createShipment', input },
      resourceId: id,
    });
    if (replayedId) {
      return requireFound(await selectShipment(tx, merchantId, replayedId), `shipment ${replayedId}`);
    }

    const point = await requireActivePoint(tx, merchantId, input.pointId);
    const recipientUserId = await findRecipientUserId(tx, input);
    const createdAt = deps.clock.now();
    const shipment = { id, trackingNo: generateTrackingNo(), shareToken: generateToken(), createdAt, ...input };
    await recordCreation(tx, { merchantId, recipientUserId, ...shipment }, userId);
    return {
      pointName: point.name,
      pointAddress: point.address,
      pointCity: point.city,
      status: 'created',
      events: [{ type: 'created', at: createdAt.toISOString() }],
      ...shipment,
    };
  });
  return toShipment(deps, row);
}

/** Dispatches or cancels. Repeating the last transition changes nothing, so a client can retry it. */
export async function changeShipmentStatus(
  deps: Dependencies,
  { merchantId, userId }: MerchantCaller,
  shipmentId: string,
  to: 'in_transit' | 'cancelled',
): Promise<Shipment> {
  await runTransaction(deps.db, async (tx) => {
    const row = await lockShipmentById(tx, shipmentId);
    const shipment = requireFound(row?.merchantId === merchantId ? row : null, `shipment ${shipmentId}`);
    if (shipment.status !== to) {
      await transitionShipment(deps, tx, shipment, { to, actorUserId: userId });
    }
  });
  return getShipment(deps, merchantId, shipmentId);
}
