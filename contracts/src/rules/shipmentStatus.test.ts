import { expect, test } from 'vitest';
import { canTransition, getPendingEvents, SHIPMENT_STATUSES } from './shipmentStatus';

test.each([
  ['created', ['in_transit', 'ready', 'cancelled']],
  ['in_transit', ['ready', 'cancelled']],
  ['ready', ['delivered', 'returned']],
  ['delivered', []],
  ['cancelled', []],
  ['returned', []],
])('allows transitions from %s only to %j', (from, expected) => {
  expect(SHIPMENT_STATUSES.filter((to) => canTransition(from, to))).toEqual(expected);
});

test.each([
  ['in_transit', ['received', 'ready', 'delivered']],
  ['ready', ['delivered']],
  ['cancelled', []],
])('lists the pending events of a shipment that is %s', (status, expected) => {
  expect(getPendingEvents(status)).toEqual(expected);
});
