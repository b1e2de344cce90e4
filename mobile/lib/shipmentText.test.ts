import { formatDayTitle } from './shipmentText';

test.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-06T12:00', 'Wed 6 Jan'],
  ['2026-12-30T12:00', 'Wed 30 Dec 2026'],
])('just after midnight on 8 January 2027, the title of %s is %s', (localTime, expectedTitle) => {
  expect(formatDayTitle(localTime, new Date('2027-01-08T00:05'))).toBe(expectedTitle);
});
