import { foldSearchText, type Shipment, type ShipmentStatus } from '@cornerpost/contracts';

export interface ShipmentFilter {
  status?: ShipmentStatus;
  search?: string;
}

export function isFilterActive({ status, search }: ShipmentFilter): boolean {
  return Boolean(status ?? search);
}

/** Applies a filter on the device. As on the server, each word of the search must occur in one of three fields. */
export function filterShipments(shipments: Shipment[], { status, search = '' }: ShipmentFilter): Shipment[] {
  const words = foldSearchText(search).split(/[ #-]/);
  return shipments.filter((shipment) => {
    const searchedText = foldSearchText(`${shipment.trackingNo} ${shipment.orderRef} ${shipment.recipientName ?? ''}`);
    return (!status || shipment.status === status) && words.every((word) => searchedText.includes(word));
  });
}
