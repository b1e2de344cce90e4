import type { FulfillmentDTO, RemoteQueryFunction } from '@medusajs/framework/types';

export type Query = Pick<RemoteQueryFunction, 'graph'>;

type OrderFulfillment = Pick<FulfillmentDTO, 'id' | 'data' | 'delivered_at'>;

export interface Order {
  id: string;
  display_id: number;
  email: string | null;
  fulfillments: OrderFulfillment[];
}

export async function findOrder(
  query: Query,
  filters: { id: string } | { display_id: string },
): Promise<Order | undefined> {
  const { data } = await query.graph({
    entity: 'order',
    fields: ['id', 'display_id', 'email', 'fulfillments.id', 'fulfillments.data', 'fulfillments.delivered_at'],
    filters,
  });
  return data[0];
}

/** As in "#1042-7QK3ZD". The end of the id tells the order from another store's order with the same number. */
export function buildOrderRef(order: Order): string {
  return `#${order.display_id}-${order.id.slice(-6)}`;
}

/** Returns undefined for a reference that this store did not build. */
export async function findOrderByRef(query: Query, orderRef: string): Promise<Order | undefined> {
  const displayId = /^#(\d{1,9})-/.exec(orderRef)?.[1];
  const order = displayId ? await findOrder(query, { display_id: displayId }) : undefined;
  return order && buildOrderRef(order) === orderRef ? order : undefined;
}

export function findFulfillment(order: Order, shipmentId: string): OrderFulfillment | undefined {
  return order.fulfillments.find(({ data }) => data?.cornerpost_shipment_id === shipmentId);
}
