// The parts of the Cornerpost API's resources that the plugin uses.

export interface Point {
  id: string;
  name: string;
  address: string;
  city: string;
}

export interface NewShipment {
  orderRef: string;
  recipientName: string;
  recipientEmail: string | null;
  recipientPhone: string | null;
  pointId: string;
  size: string;
  requireId: boolean;
}

export interface Shipment extends NewShipment {
  id: string;
  trackingNo: string;
  trackingUrl: string;
  status: 'created' | 'in_transit' | 'ready' | 'delivered' | 'cancelled' | 'returned';
}

export interface WebhookEvent {
  type: `shipment.${Shipment['status']}`;
  data: Shipment;
}
