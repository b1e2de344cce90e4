import type {
  CreateFulfillmentResult,
  FulfillmentDTO,
  FulfillmentOption,
  FulfillmentOrderDTO,
  ILockingModule,
} from '@medusajs/framework/types';
import { AbstractFulfillmentProviderService, MedusaError } from '@medusajs/framework/utils';
import type { CornerpostService } from '../../modules/cornerpost/service';
import { findOrder, type Query } from '../../orders';
import {
  isPickupMethodData,
  type PickupFulfillmentData,
  type PickupMethodData,
  type PickupOptionData,
} from '../../pickupData';
import { requireActivePoint } from '../../points';
import { claimShipment } from './claimShipment';
import { buildNewShipment } from './newShipment';

/** The store lists these in the `dependencies` of its Fulfillment Module. */
interface Dependencies {
  cornerpost: CornerpostService;
  locking: ILockingModule;
  query: Query;
}

const FULFILLMENT_OPTIONS = ['S', 'M', 'L'].flatMap((size) => [
  { id: `pickup-${size}`, name: `Pickup point, size ${size}`, size, require_id: false },
  { id: `pickup-${size}-id`, name: `Pickup point, size ${size}, ID required`, size, require_id: true },
]);

export class CornerpostFulfillmentProvider extends AbstractFulfillmentProviderService {
  static identifier = 'cornerpost';

  constructor(private readonly deps: Dependencies) {
    super();
  }

  async getFulfillmentOptions(): Promise<FulfillmentOption[]> {
    return FULFILLMENT_OPTIONS;
  }

  async validateOption(data: Record<string, unknown>): Promise<boolean> {
    return FULFILLMENT_OPTIONS.some(({ size, require_id }) => size === data.size && require_id === data.require_id);
  }

  async canCalculate(): Promise<boolean> {
    return false;
  }

  /** Takes only the point's id from the storefront; the rest comes from Cornerpost and the shipping option. */
  async validateFulfillmentData(
    { size, require_id }: PickupOptionData,
    data: Record<string, unknown>,
  ): Promise<PickupMethodData> {
    const { id, name, address, city } = await requireActivePoint(this.deps.cornerpost, data.cornerpost_point_id);
    return { size, require_id, cornerpost_point_id: id, cornerpost_point: { name, address, city } };
  }

  async createFulfillment(
    methodData: Record<string, unknown>,
    _items: unknown,
    partialOrder: Partial<FulfillmentOrderDTO> | undefined,
    fulfillment: Partial<FulfillmentDTO>,
  ): Promise<CreateFulfillmentResult> {
    // The order that Medusa passes has neither its e-mail nor its fulfilments.
    const order = partialOrder?.id && (await findOrder(this.deps.query, { id: partialOrder.id }));
    if (!order || !isPickupMethodData(methodData)) {
      throw new MedusaError(MedusaError.Types.INVALID_DATA, 'This order has no Cornerpost pickup point.');
    }

    const shipment = await claimShipment(
      this.deps,
      order,
      buildNewShipment(order, methodData, this.deps.cornerpost.hasWhatsAppConsent, fulfillment.delivery_address),
    );
    const label = {
      tracking_number: shipment.trackingNo,
      tracking_url: shipment.trackingUrl,
      label_url: this.deps.cornerpost.getLabelUrl(shipment.trackingNo),
    };
    const data: PickupFulfillmentData = { ...methodData, cornerpost_shipment_id: shipment.id, label };
    return { data, labels: [label] };
  }

  async cancelFulfillment({ cornerpost_shipment_id }: PickupFulfillmentData): Promise<void> {
    const { id, status } = await this.deps.cornerpost.getShipment(cornerpost_shipment_id);
    // A returned parcel has nothing left to cancel, and the store must be able to close its fulfilment.
    if (status !== 'returned') {
      await this.deps.cornerpost.cancelShipment(id);
    }
  }

  async createReturnFulfillment(): Promise<never> {
    throw new MedusaError(MedusaError.Types.NOT_ALLOWED, 'Cornerpost does not carry returns from customers.');
  }
}
