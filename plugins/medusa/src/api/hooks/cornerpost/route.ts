import type { MedusaRequest, MedusaResponse } from '@medusajs/framework/http';
import { ContainerRegistrationKeys } from '@medusajs/framework/utils';
import { markOrderFulfillmentAsDeliveredWorkflow } from '@medusajs/medusa/core-flows';
import { CORNERPOST_MODULE } from '../../../modules/cornerpost';
import type { CornerpostService } from '../../../modules/cornerpost/service';
import { findFulfillment, findOrderByRef } from '../../../orders';

/** Also acknowledges repeated events and those of shipments from elsewhere, or Cornerpost would retry them. */
export async function POST(request: MedusaRequest, response: MedusaResponse): Promise<void> {
  const cornerpost = request.scope.resolve<CornerpostService>(CORNERPOST_MODULE);
  const { type, data: shipment } = cornerpost.verifyWebhook(request.rawBody ?? '', request.headers);

  if (type === 'shipment.delivered') {
    const order = await findOrderByRef(request.scope.resolve(ContainerRegistrationKeys.QUERY), shipment.orderRef);
    const fulfillment = order && findFulfillment(order, shipment.id);
    if (fulfillment && !fulfillment.delivered_at) {
      await markOrderFulfillmentAsDeliveredWorkflow(request.scope).run({
        input: { orderId: order.id, fulfillmentId: fulfillment.id },
      });
    }
  }
  response.sendStatus(204);
}
