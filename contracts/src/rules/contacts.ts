import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

export interface Contact {
  kind: 'email' | 'phone';
  /** A lowercase e-mail address or an E.164 phone number. */
  value: string;
}

export type ContactResult = { contact: Contact; error?: undefined } | { contact?: undefined; error: string };

const MAX_EMAIL_LENGTH = 254;
const MAX_EMAIL_LOCAL_PART_LENGTH = 64;
const EMAIL_ATOM = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?';
const TOP_LEVEL_DOMAIN = '[a-z][a-z0-9-]{0,61}[a-z0-9]';
const EMAIL_PATTERN = new RegExp(`^${EMAIL_ATOM}(?:\\.${EMAIL_ATOM})*@(?:${DOMAIN_LABEL}\\.)+${TOP_LEVEL_DOMAIN}$`);

// Address books wrap copied text in zero-width and bidirectional formatting characters.
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

function cleanInput(input: string): string {
  return input.replace(INVISIBLE_CHARACTERS, '').replace(/\s/g, ' ').trim();
}

export function normalizeEmail(input: string): ContactResult {
  const value = cleanInput(input).toLowerCase();
  const isValid =
    value.length <= MAX_EMAIL_LENGTH && value.indexOf('@') <= MAX_EMAIL_LOCAL_PART_LENGTH && EMAIL_PATTERN.test(value);
  return isValid ? { contact: { kind: 'email', value } } : { error: 'Enter an e-mail address like name@example.com' };
}

/** Mexican and Argentine mobile numbers are written with and without a prefix digit; each must map to one account. */
function canonicalizeMobilePrefix(e164: string): string {
  return e164.replace(/^\+521(\d{10})$/, '+52$1').replace(/^\+54(\d{10})$/, '+549$1');
}

export function normalizePhone(input: string): ContactResult {
  const text = cleanInput(input).replace(/^\(?\s*(?:00|\+)/, '+');
  if (!text.startsWith('+')) {
    return { error: 'Start the number with its country code, like +34 612 34 56 78' };
  }
  const typedNumber = parsePhoneNumberFromString(text, { extract: false });
  const phoneNumber = typedNumber && parsePhoneNumberFromString(canonicalizeMobilePrefix(typedNumber.number));
  if (!phoneNumber?.isPossible() || typedNumber?.ext) {
    return { error: 'Check the country code and the digits of this phone number' };
  }
  return { contact: { kind: 'phone', value: phoneNumber.number } };
}

/** Reads an e-mail address or a phone number as people type it. `error` is written for the user. */
export function normalizeContact(input: string): ContactResult {
  if (cleanInput(input) === '') {
    return { error: 'Enter a phone number or an e-mail address' };
  }
  return /[@a-z]/i.test(input) ? normalizeEmail(input) : normalizePhone(input);
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
