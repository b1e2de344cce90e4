import { findHeldParcels } from './heldParcels';

const PARCELS = [
  { lockerLabel: 'A21', trackingNo: '7KQ4M2XD9T', recipientName: 'Marta García', merchantName: 'Té y Menta' },
  { lockerLabel: 'A2', trackingNo: 'H3WN8P5RC2', recipientName: null, merchantName: 'Zapatos Alba', isLocked: true },
];

test.each([
  ['nothing', '  ', ['A21', 'A2']],
  ['a name in another order, without accents', 'GARCIA marta', ['A21']],
  ['a merchant', 'zapatos', ['A2']],
  ['part of a tracking number with separators', 'm2x-d9t', ['A21']],
  ['a locker, exact match first', 'a2', ['A2', 'A21']],
])('searches for %s', (_description, search, expectedLockers) => {
  expect(findHeldParcels(PARCELS, search, 'all').map(({ lockerLabel }) => lockerLabel)).toEqual(expectedLockers);
});

test('applies the search within the filter', () => {
  expect(findHeldParcels(PARCELS, 'marta', 'isLocked')).toEqual([]);
});
