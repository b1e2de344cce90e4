export const TRACKING_NO_LENGTH = 10;

/** A–Z and 0–9 without the look-alike characters 0, O, 1 and I. */
export const TRACKING_NO_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Removes the spaces and hyphens with which people group a code. */
export function removeSeparators(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, '');
}

export function normalizeTrackingNo(input: string): string {
  return removeSeparators(input).toUpperCase();
}
