export const SHIPMENT_STATUSES = ['created', 'in_transit', 'ready', 'delivered', 'cancelled', 'returned'] as const;
export type ShipmentStatus = (typeof SHIPMENT_STATUSES)[number];

export const SHIPMENT_EVENT_TYPES = [...SHIPMENT_STATUSES, 'received'] as const;
export type ShipmentEventType = (typeof SHIPMENT_EVENT_TYPES)[number];

/** Every allowed transition, as source status, target status and the events that it records, in order. */
const TRANSITION_EVENTS: Record<ShipmentStatus, Partial<Record<ShipmentStatus, ShipmentEventType[]>>> = {
  created: { in_transit: ['in_transit'], ready: ['in_transit', 'received', 'ready'], cancelled: ['cancelled'] },
  in_transit: { ready: ['received', 'ready'], cancelled: ['cancelled'] },
  ready: { delivered: ['delivered'], returned: ['returned'] },
  delivered: {},
  cancelled: {},
  returned: {},
};

export function canTransition(from: ShipmentStatus, to: ShipmentStatus): boolean {
  return to in TRANSITION_EVENTS[from];
}

/** Returns an empty list for a transition that is not allowed. */
export function getTransitionEvents(from: ShipmentStatus, to: ShipmentStatus): ShipmentEventType[] {
  return TRANSITION_EVENTS[from][to] ?? [];
}

export function isOnTheWay(status: ShipmentStatus): boolean {
  return canTransition(status, 'ready');
}

export function isFinalStatus(status: ShipmentStatus): boolean {
  return Object.keys(TRANSITION_EVENTS[status]).length === 0;
}

/** Returns the events between `status` and delivery, which a timeline shows as future steps. */
export function getPendingEvents(status: ShipmentStatus): ShipmentEventType[] {
  return isFinalStatus(status) ? [] : [...getTransitionEvents(status, 'ready'), 'delivered'];
}
