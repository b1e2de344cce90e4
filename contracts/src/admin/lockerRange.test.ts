import { expect, test } from 'vitest';
import { lockerRangeSchema } from './lockerRange';

function parseRange(firstLabel, lastLabel) {
  return lockerRangeSchema.safeParse({ firstLabel, lastLabel, size: 'M' });
}

test.each([
  ['A9', 'a11', ['A9', 'A10', 'A11']],
  ['2-08', '2-10', ['2-08', '2-09', '2-10']],
  ['Shelf', '', ['Shelf']],
])('expands %j to %j', (firstLabel, lastLabel, expectedLabels) => {
  expect(parseRange(firstLabel, lastLabel).data.map(({ label }) => label)).toEqual(expectedLabels);
});

test.each([
  ['A', 'C', 'End the label with a number, like A1'],
  ['A1', 'B5', 'Enter a label like A1 with a higher number'],
  ['A5', 'A1', 'Enter a label like A5 with a higher number'],
  ['A1', 'A501', 'Add at most 500 lockers at once'],
])('rejects %j to %j', (firstLabel, lastLabel, message) => {
  expect(parseRange(firstLabel, lastLabel).error.issues).toMatchObject([{ message }]);
});
