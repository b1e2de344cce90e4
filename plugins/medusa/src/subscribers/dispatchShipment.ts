import type { SubscriberArgs, SubscriberConfig } from '@medusajs/framework';
import { FulfillmentWorkflowEvents, Modules } from '@medusajs/framework/utils';
import { CORNERPOST_MODULE } from '../modules/cornerpost';
import type { CornerpostService } from '../modules/cornerpost/service';
import type { PickupFulfillmentData } from '../pickupData';
import { CornerpostFulfillmentProvider } from '../providers/cornerpost/service';

/** Runs when staff mark a fulfilment as shipped, for which Medusa has no provider method. */
export default async function dispatchShipment({ event, container }: SubscriberArgs<{ id: string }>): Promise<void> {
  const fulfillmentModule = container.resolve(Modules.FULFILLMENT);
  const fulfillment = await fulfillmentModule.retrieveFulfillment(event.data.id, { relations: ['labels'] });
  if (!fulfillment.provider_id.startsWith(`${CornerpostFulfillmentProvider.identifier}_`)) {
    return;
  }

  // Medusa has just replaced the fulfilment's labels with those of the request, which may have none.
  const { cornerpost_shipment_id, label } = fulfillment.data as PickupFulfillmentData;
  if (!fulfillment.labels.some(({ label_url }) => label_url === label.label_url)) {
    const keptLabels = fulfillment.labels.map(({ id }) => ({ id }));
    await fulfillmentModule.updateFulfillment(fulfillment.id, { labels: [...keptLabels, label] });
  }

  const cornerpost = container.resolve<CornerpostService>(CORNERPOST_MODULE);
  const { id, status } = await cornerpost.getShipment(cornerpost_shipment_id);
  if (status === 'created') {
    await cornerpost.dispatchShipment(id);
  }
}

export const config: SubscriberConfig = { event: FulfillmentWorkflowEvents.SHIPMENT_CREATED };
