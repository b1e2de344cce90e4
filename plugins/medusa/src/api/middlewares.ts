import {
  defineMiddlewares,
  type MedusaNextFunction,
  type MedusaRequest,
  type MedusaResponse,
} from '@medusajs/framework/http';
import { MedusaError, Modules } from '@medusajs/framework/utils';
import { CORNERPOST_MODULE } from '../modules/cornerpost';
import { isPickupMethodData } from '../pickupData';
import { requireActivePoint } from '../points';

/** The point was active when it was chosen, so an outage of Cornerpost must not cost the store the sale. */
function ignoreOutage(error: MedusaError): void {
  if (error.type === MedusaError.Types.INVALID_DATA) {
    throw error;
  }
}

/**
 * The provider validates a point only when it is chosen, and a cart can be completed days later.
 * This is not the workflow's `validate` hook, because a hook takes one handler and the store may have its own.
 */
async function validateCartPoints(
  request: MedusaRequest,
  _response: MedusaResponse,
  next: MedusaNextFunction,
): Promise<void> {
  const cart = await request.scope
    .resolve(Modules.CART)
    .retrieveCart(String(request.params.id), { relations: ['shipping_methods'] });
  for (const { data } of cart.shipping_methods ?? []) {
    if (!cart.completed_at && isPickupMethodData(data)) {
      await requireActivePoint(request.scope.resolve(CORNERPOST_MODULE), data.cornerpost_point_id).catch(ignoreOutage);
    }
  }
  next();
}

export default defineMiddlewares({
  routes: [
    { matcher: '/store/carts/:id/complete', methods: ['POST'], middlewares: [validateCartPoints] },
    { matcher: '/hooks/cornerpost', methods: ['POST'], bodyParser: { preserveRawBody: true } },
  ],
});
