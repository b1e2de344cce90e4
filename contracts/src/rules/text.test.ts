import { expect, test } from 'vitest';
import { foldSearchText, formatCount, getInitials } from './text';

test.each([
  ['Málaga', 'malaga'],
  ['  Łucja   NÚÑEZ ', 'lucja nunez'],
  ['L’Hospitalet', "l'hospitalet"],
])('folds %j to %j', (text, expected) => {
  expect(foldSearchText(text)).toBe(expected);
});

test.each([
  ['Marta García', 'MG'],
  ['Té y Menta', 'TM'],
  ['álvaro', 'Á'],
  ['🎁 (Ana) Ruiz', 'AR'],
  ['', ''],
])('abbreviates %j to %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  [0, '0 parcels'],
  [1, '1 parcel'],
  [1200, '1,200 parcels'],
])('formats a count of %d as %j', (count, expected) => {
  expect(formatCount(count, 'parcel')).toBe(expected);
});
