import { addHours } from 'date-fns/addHours';
import { differenceInHours } from 'date-fns/differenceInHours';

export const PICKUP_WINDOW_DAYS = 14;
export const PARCEL_HISTORY_DAYS = 90;
export const ID_RETENTION_DAYS = 90;

const HOURS_PER_DAY = 24;

/** Adds periods of 24 hours. Calendar days would depend on the time zone of the process. */
export function addFullDays(instant: Date, dayCount: number): Date {
  return addHours(instant, dayCount * HOURS_PER_DAY);
}

export function getPickupDeadline(readyAt: Date): Date {
  return addFullDays(readyAt, PICKUP_WINDOW_DAYS);
}

export function isReturnDue(readyAt: Date, now: Date): boolean {
  return now >= getPickupDeadline(readyAt);
}

export function getAgeDays(readyAt: Date, now: Date): number {
  return Math.max(0, Math.floor(differenceInHours(now, readyAt) / HOURS_PER_DAY));
}
