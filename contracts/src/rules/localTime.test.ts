import { expect, test } from 'vitest';
import { formatLocalDateTime, getLocalTime, normalizeTimezone } from './localTime';

test.each([
  ['Europe/Madrid', { day: '2027-01-11', time: '00:30', weekdayIndex: 0 }],
  ['Atlantic/Canary', { day: '2027-01-10', time: '23:30', weekdayIndex: 6 }],
])('reads an instant near midnight in %s', (timezone, expected) => {
  expect(getLocalTime('2027-01-10T23:30:00Z', timezone)).toEqual(expected);
});

test('formats the day and time in the given time zone', () => {
  expect(formatLocalDateTime('2027-01-21T23:30:00Z', 'Europe/Madrid')).toBe('Fri 22 Jan, 00:30');
});

test.each([
  ['europe/madrid', 'Europe/Madrid'],
  ['Europe/Kyiv', 'Europe/Kyiv'],
  ['UTC', 'UTC'],
  ['Europe/Barcelona', null],
  ['+01:00', null],
])('normalizes the time zone %s to %s', (input, expected) => {
  expect(normalizeTimezone(input)).toBe(expected);
});
