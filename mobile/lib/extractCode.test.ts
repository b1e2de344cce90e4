import { extractCode } from './extractCode';

test.each([
  ['482', '482'],
  ['482 913', '482913'],
  ['482-913', '482913'],
  ['4829137', '482913'],
  ['Valid for 10 minutes: your code is 082913.', '082913'],
  ['48,', '48'],
])('reads %p as %p', (text, expectedDigits) => {
  expect(extractCode(text)).toBe(expectedDigits);
});
