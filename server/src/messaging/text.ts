import { listHoursRows, type NoticeKind, type Point } from '@cornerpost/contracts';
import type { NoticeContent } from './senders';

export const NOTICE_HEADINGS: Record<NoticeKind, string> = {
  ready: 'Your parcel is ready',
  reminder: 'Your parcel is waiting',
  delivered: 'Your parcel was collected',
};

const NOTICE_PREDICATES: Record<NoticeKind, string> = {
  ready: 'is ready to collect',
  reminder: 'is still waiting for you',
  delivered: 'was collected',
};

/** Replaces each run of white space and control characters with one space. */
export function toSingleLine(text: string): string {
  return text.replace(/[\s\p{Control}]+/gu, ' ').trim();
}

export function summarizeNotice({ kind, merchantName, point }: NoticeContent): string {
  return toSingleLine(`Your parcel from ${merchantName} ${NOTICE_PREDICATES[kind]} at ${point.name}`);
}

export function listHoursLines({ hours }: Point): string[] {
  return listHoursRows(hours).map(({ daysLabel, hoursLabel }) => `${daysLabel} ${hoursLabel}`);
}

export function buildPickupUrl(publicUrl: string, pickupToken: string): string {
  return `${publicUrl}/pickup/${pickupToken}`;
}
