import { listFittingLockers, MAX_CODE_ATTEMPTS, newShipmentSchema, type Shipment } from '@cornerpost/contracts';
import { getOnlyRow } from '@cornerpost/server/db/statements';
import type { Dependencies } from '@cornerpost/server/dependencies';
import { requireFound } from '@cornerpost/server/errors';
import { handOverParcel, lookUpPickupCode } from '@cornerpost/server/modules/handovers/service';
import { releaseForReturn } from '@cornerpost/server/modules/inventory/service';
import { listFreeLockers } from '@cornerpost/server/modules/lockers/service';
import { derivePickupCode } from '@cornerpost/server/modules/pickup-codes/service';
import { receiveParcel } from '@cornerpost/server/modules/receipts/service';
import { changeShipmentStatus, createShipment } from '@cornerpost/server/modules/shipments/service';
import { drawIdPhoto } from './idPhoto';
import type { Network } from './network';
import type { ParcelAction, ParcelPlan } from './parcelPlans';
import { pickCyclically } from './pickCyclically';

// The tour in README.md stores a parcel in this locker.
const FREE_LOCKER_LABEL = 'A3';

async function readPickupCode({ db, config }: Dependencies, shipmentId: string): Promise<string> {
  const { rows } = await db.$client.query<{ nonce: Buffer }>(
    'select pickup_nonce as nonce from shipments where id = $1',
    [shipmentId],
  );
  return derivePickupCode(config.keys, getOnlyRow(rows).nonce);
}

/** Binds each action to one parcel. `create` must run first. */
export function createParcelActions(
  deps: Dependencies,
  network: Network,
  plan: ParcelPlan,
): Record<ParcelAction, () => Promise<unknown>> {
  const merchant = { merchantId: pickCyclically(network.merchantIds, plan.merchantIndex), userId: null };
  const operator = pickCyclically(network.operators, plan.pointIndex);
  let shipment: Shipment;

  return {
    async create() {
      const { name, contact } = plan.recipient;
      const input = newShipmentSchema.parse({
        ...plan,
        pointId: operator.pointId,
        recipientName: name,
        [contact.includes('@') ? 'recipientEmail' : 'recipientPhone']: contact,
      });
      shipment = await createShipment(deps, merchant, input);
    },
    dispatch: () => changeShipmentStatus(deps, merchant, shipment.id, 'in_transit'),
    cancel: () => changeShipmentStatus(deps, merchant, shipment.id, 'cancelled'),
    async receive() {
      const lockers = listFittingLockers(await listFreeLockers(deps.db, operator.pointId), plan.size);
      const locker = requireFound(
        lockers.find(({ label }) => label !== FREE_LOCKER_LABEL),
        `A free locker for order ${plan.orderRef}`,
      );
      await receiveParcel(deps, operator, { trackingNo: shipment.trackingNo, lockerId: locker.id });
    },
    async lock() {
      const wrongCode = (await readPickupCode(deps, shipment.id)) === '000000' ? '111111' : '000000';
      const lookup = { code: wrongCode, shipmentId: shipment.id };
      await Promise.allSettled(
        Array.from({ length: MAX_CODE_ATTEMPTS }, () => lookUpPickupCode(deps, operator, lookup)),
      );
    },
    async handOver() {
      const idDocument = plan.requireId ? { idNumber: '00000000T', photo: await drawIdPhoto() } : {};
      await handOverParcel(deps, operator, { code: await readPickupCode(deps, shipment.id), ...idDocument });
    },
    return: () => releaseForReturn(deps, operator, shipment.id),
  };
}
