import type { NewShipment, Page, Shipment, ShipmentListQuery } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function fetchShipmentPage(query: ShipmentListQuery, signal: AbortSignal): Promise<Page<Shipment>> {
  return requestData({ method: 'GET', url: '/shipments', params: query, signal });
}

/** `shipmentId` can come from a link, so it is encoded. */
export function fetchShipment(shipmentId: string, signal: AbortSignal): Promise<Shipment> {
  return requestData({ method: 'GET', url: `/shipments/${encodeURIComponent(shipmentId)}`, signal });
}

export function createShipment(shipment: NewShipment, idempotencyKey: string): Promise<Shipment> {
  return requestData({ method: 'POST', url: '/shipments', data: shipment, idempotencyKey });
}

export function dispatchShipment(shipmentId: string): Promise<Shipment> {
  return requestData({ method: 'POST', url: `/shipments/${shipmentId}/dispatch` });
}

export function cancelShipment(shipmentId: string): Promise<Shipment> {
  return requestData({ method: 'POST', url: `/shipments/${shipmentId}/cancel` });
}
