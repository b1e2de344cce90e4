import { foldSearchText, parseSearch, type Shipment, type ShipmentStatus } from '@cornerpost/contracts';

export interface ShipmentFilter {
  status?: ShipmentStatus;
  search?: string;
}

export function isFilterActive({ status, search }: ShipmentFilter): boolean {
  return Boolean(status ?? search);
}

function matchesSearch({ trackingNo, orderRef, recipientName }: Shipment, search: string): boolean {
  const { words, matchesInsideWords } = parseSearch(foldSearchText(search));
  const shipmentWords = parseSearch(foldSearchText(`${trackingNo} ${orderRef} ${recipientName ?? ''}`)).words;
  return words.every((word) =>
    shipmentWords.some((shipmentWord) =>
      matchesInsideWords ? shipmentWord.includes(word) : shipmentWord.startsWith(word),
    ),
  );
}

/** Applies a filter on the device. As on the server, each word of the search must occur in one of three fields. */
export function filterShipments(shipments: Shipment[], { status, search = '' }: ShipmentFilter): Shipment[] {
  return shipments.filter((shipment) => (!status || shipment.status === status) && matchesSearch(shipment, search));
}
