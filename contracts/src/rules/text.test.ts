import { expect, test } from 'vitest';
import { foldSearchText, getInitials } from './text';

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
