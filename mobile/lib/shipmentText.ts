import type { Shipment } from '@cornerpost/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

export function formatTrackingMessage({ orderRef, pointName, trackingUrl }: Shipment): string {
  return `Track your order ${orderRef} to ${pointName}: ${trackingUrl}`;
}

/** Formats as "Today", "Yesterday", "Wed 6 Jan" or "Wed 30 Dec 2026" in the time zone of the device. */
export function formatDayTitle(instant: string, now: Date): string {
  return (
    ['Today', 'Yesterday'][differenceInCalendarDays(now, instant)] ??
    format(instant, isSameYear(instant, now) ? 'EEE d MMM' : 'EEE d MMM yyyy')
  );
}
