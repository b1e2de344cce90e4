import type { ILockingModule } from '@medusajs/framework/types';
import { MedusaError } from '@medusajs/framework/utils';
import type { CornerpostService } from '../../modules/cornerpost/service';
import type { NewShipment, Shipment } from '../../modules/cornerpost/types';
import { findFulfillment, type Order } from '../../orders';

// Medusa links a fulfilment to its order after the provider has returned. The lock covers that interval and expires.
const SHIPMENT_LOCK_SECONDS = 120;

async function lockShipment(locking: ILockingModule, { id }: Shipment): Promise<void> {
  await locking.acquire(`cornerpost-shipment:${id}`, { expire: SHIPMENT_LOCK_SECONDS }).catch((error: Error) => {
    throw new MedusaError(
      MedusaError.Types.NOT_ALLOWED,
      `Another fulfilment of this order may be in progress (${error.message}). Reload the order and try again.`,
    );
  });
}

function matchesInput(shipment: Shipment, input: NewShipment): boolean {
  return Object.entries(input).every(([field, value]) => shipment[field as keyof NewShipment] === value);
}

/**
 * Returns a shipment for a new fulfilment of `order`, creating one only if no earlier attempt left one unattached.
 * Medusa deletes a fulfilment whose provider fails, so the only record of such an attempt is at Cornerpost.
 */
export async function claimShipment(
  { cornerpost, locking }: { cornerpost: CornerpostService; locking: ILockingModule },
  order: Order,
  input: NewShipment,
): Promise<Shipment> {
  const shipments = await cornerpost.listShipments(input.orderRef);
  const unattached = shipments.find(({ id, status }) => status !== 'cancelled' && !findFulfillment(order, id));
  if (unattached) {
    await lockShipment(locking, unattached);
    if (unattached.status !== 'created' || matchesInput(unattached, input)) {
      return unattached;
    }
    // The order was edited since that attempt.
    await cornerpost.cancelShipment(unattached.id);
  }

  // An attempt that Cornerpost is still processing is not listed yet, but it carries this same key.
  const shipment = await cornerpost.createShipment(input, `${order.id}:${shipments.length}`);
  await lockShipment(locking, shipment);
  return shipment;
}
