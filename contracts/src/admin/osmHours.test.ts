import { expect, test } from 'vitest';
import { formatOsmHours, parseOsmHours } from './osmHours';

test('reads days with one, two and no periods', () => {
  expect(parseOsmHours('Mo-Fr 09:00-14:00,17:00-20:30; Sa 10:00-14:00')).toMatchObject({
    wed: [
      { opensAt: '09:00', closesAt: '14:00' },
      { opensAt: '17:00', closesAt: '20:30' },
    ],
    sat: [{ opensAt: '10:00', closesAt: '14:00' }],
    sun: [],
  });
});

test.each([
  ['24/7', 'Mo-Su 00:00-24:00'],
  ['09:00-20:00', 'Mo-Su 09:00-20:00'],
  ['Sa-Mo 19:00-04:00', 'Mo 19:00-04:00; Sa-Su 19:00-04:00'],
  ['Mo,We 09:00-14:00', 'Mo 09:00-14:00; We 09:00-14:00'],
  ['Mo-We 09:00-14:00; We off', 'Mo-Tu 09:00-14:00'],
  ['Mo-Tu 09:00-14:00, Tu 17:00-20:00', 'Mo 09:00-14:00; Tu 09:00-14:00,17:00-20:00'],
  [' mon – FRI: 9:00 - 14:00 ; ', 'Mo-Fr 09:00-14:00'],
  ['Mo-Su off', 'Mo-Su off'],
])('reads %j as %j', (text, expectedText) => {
  expect(formatOsmHours(parseOsmHours(text))).toBe(expectedText);
});

test.each(['', ';', 'Mo-Fr', 'Mo 25:00-26:00', 'Lu-Vi 09:00-14:00', 'Aug off', '24/7; PH off'])(
  'rejects %j',
  (text) => {
    expect(parseOsmHours(text)).toBeNull();
  },
);
