import { getCountries, getExampleNumber } from 'libphonenumber-js';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import { formatPhone, normalizeContact } from './contacts';

test.each([
  ['0034 612-34-56-78', '+34612345678'],
  ['(+34) 612.34.56.78', '+34612345678'],
  ['\u202A+34\u00A0612\u202F34 56 78\u202C', '+34612345678'],
  ['+44 (0)7400 123456', '+447400123456'],
  ['+5215512345678', '+525512345678'],
  ['+541123456789', '+5491123456789'],
  ['+54 11 15-2345-6789', '+5491123456789'],
])('normalizes the phone number %j to %s', (input, expected) => {
  expect(normalizeContact(input).contact).toEqual({ kind: 'phone', value: expected });
});

test('accepts the example mobile number of every region in international form', () => {
  const numbers = getCountries().flatMap((country) => getExampleNumber(country, mobileExamples) ?? []);

  const normalized = numbers.map((number) => normalizeContact(number.formatInternational()).contact?.value);

  expect(numbers.length).toBeGreaterThanOrEqual(244);
  expect(normalized).toEqual(numbers.map((number) => number.number));
});

test('asks for the country code of a national number', () => {
  expect(normalizeContact('612 34 56 78').error).toContain('Start the number with its country code');
});

test.each(['+34 612', '+34 612 34 56 78 90 12', '+999 123456789', '+34612345678#12'])(
  'rejects the phone number %j',
  (input) => {
    expect(normalizeContact(input).error).toBe('Check the country code and the digits of this phone number');
  },
);

test.each([
  [' Marta@Example.COM ', 'marta@example.com'],
  ["o'brien+shop@mail.example.ie", "o'brien+shop@mail.example.ie"],
])('normalizes the e-mail address %j to %s', (input, expected) => {
  expect(normalizeContact(input).contact).toEqual({ kind: 'email', value: expected });
});

test.each([
  'marta',
  'marta@example',
  'marta..garcia@example.com',
  'marta@example.com, jordi@example.com',
  'marta@example.com\r\nBcc: jordi@example.com',
  `${'a'.repeat(65)}@example.com`,
])('rejects the e-mail address %j', (input) => {
  expect(normalizeContact(input).error).toBe('Enter an e-mail address like name@example.com');
});

test('asks for a contact when the input is blank', () => {
  expect(normalizeContact('  ').error).toBe('Enter a phone number or an e-mail address');
});

test('formats a phone number in international form', () => {
  expect(formatPhone('+34612345678')).toBe('+34 612 34 56 78');
});
