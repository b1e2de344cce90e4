import type { Point } from '@cornerpost/contracts';

/** Replaces each run of white space and control characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Control}]+/gu, ' ').trim();
}

export function formatAddress({ address, city }: Point): string {
  return `${address}, ${city}`;
}

export function buildPickupUrl(publicUrl: string, pickupToken: string): string {
  return `${publicUrl}/pickup/${pickupToken}`;
}
