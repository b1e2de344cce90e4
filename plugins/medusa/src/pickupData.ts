// Type aliases, because Medusa types `data` as Record<string, unknown>, to which an interface is not assignable.

/** The `data` of a shipping option. */
export type PickupOptionData = {
  size: string;
  require_id: boolean;
};

/** The `data` of a cart's or an order's shipping method. */
export type PickupMethodData = PickupOptionData & {
  cornerpost_point_id: string;
  cornerpost_point: { name: string; address: string; city: string };
};

/** The `data` of a fulfilment. */
export type PickupFulfillmentData = PickupMethodData & {
  cornerpost_shipment_id: string;
  label: { tracking_number: string; tracking_url: string; label_url: string };
};

export function isPickupMethodData(data: Record<string, unknown> | null | undefined): data is PickupMethodData {
  return Boolean(data?.cornerpost_point);
}
