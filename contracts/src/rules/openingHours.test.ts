import { expect, test } from 'vitest';
import { getLocalTime } from './localTime';
import { getOpenState, listHoursRows } from './openingHours';

const CLOSED = { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };
const ALL_DAY = [{ opensAt: '00:00', closesAt: '24:00' }];
const SPLIT_DAY = [
  { opensAt: '09:00', closesAt: '14:00' },
  { opensAt: '17:00', closesAt: '20:30' },
];

function createWorkweek(periods) {
  return { ...CLOSED, mon: periods, tue: periods, wed: periods, thu: periods, fri: periods };
}

// 2027-01-04 is a Monday.
function getStateInMadrid(hours, localDateTime) {
  return getOpenState(hours, getLocalTime(`${localDateTime}:00+01:00`, 'Europe/Madrid'));
}

test.each([
  ['2027-01-04T09:00', true, 'Open until 14:00'],
  ['2027-01-04T14:00', false, 'Opens today 17:00'],
  ['2027-01-04T20:29', true, 'Open until 20:30'],
  ['2027-01-08T21:00', false, 'Opens Monday 09:00'],
])('describes a split day at %s', (localDateTime, isOpen, description) => {
  expect(getStateInMadrid(createWorkweek(SPLIT_DAY), localDateTime)).toEqual({ isOpen, description });
});

test.each([
  ['Tuesday 02:00', '2027-01-05T02:00', true],
  ['Tuesday 04:00', '2027-01-05T04:00', false],
  ['Monday 02:00', '2027-01-04T02:00', false],
])('evaluates Monday 19:00–04:00 on %s', (_, localDateTime, expected) => {
  const hours = { ...CLOSED, mon: [{ opensAt: '19:00', closesAt: '04:00' }] };

  expect(getStateInMadrid(hours, localDateTime).isOpen).toBe(expected);
});

test('carries Sunday night into Monday', () => {
  const hours = { ...CLOSED, sun: [{ opensAt: '22:00', closesAt: '01:00' }] };

  expect(getStateInMadrid(hours, '2027-01-04T00:30').description).toBe('Open until 01:00');
});

test('uses the time zone of the point', () => {
  const now = getLocalTime('2027-01-04T09:30:00+01:00', 'Atlantic/Canary');

  expect(getOpenState(createWorkweek(SPLIT_DAY), now).description).toBe('Opens today 09:00');
});

test('names the closing day of consecutive full days', () => {
  expect(getStateInMadrid(createWorkweek(ALL_DAY), '2027-01-04T12:00').description).toBe('Open until Friday 24:00');
});

test('describes a point that never closes', () => {
  const hours = { ...createWorkweek(ALL_DAY), sat: ALL_DAY, sun: ALL_DAY };

  expect(getStateInMadrid(hours, '2027-01-10T23:59').description).toBe('Open 24 hours');
});

test('describes a point that never opens', () => {
  expect(getStateInMadrid(CLOSED, '2027-01-04T12:00')).toEqual({ isOpen: false, description: 'Closed' });
});

test('groups consecutive days with equal hours', () => {
  expect(listHoursRows({ ...createWorkweek(SPLIT_DAY), sat: ALL_DAY })).toMatchObject([
    { daysLabel: 'Mon–Fri', hoursLabel: '09:00–14:00, 17:00–20:30' },
    { daysLabel: 'Sat', hoursLabel: '24 hours' },
    { daysLabel: 'Sun', hoursLabel: 'Closed' },
  ]);
});
