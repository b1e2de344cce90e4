import { addFullDays, getLocalTime } from '@cornerpost/contracts';

const OPENING_HOUR = 9;
const CLOSING_HOUR = 20;
const HOURS_PER_DAY = 24;

/**
 * Converts `daysAgo` to an instant in shop hours. Its integer part counts calendar days back from today.
 * Its fraction runs back from that day's closing time, or from `now` if that is earlier, to its opening time.
 */
export function toBusinessTime(daysAgo: number, now: Date): Date {
  const [hour = 0, minute = 0] = getLocalTime(now, 'Europe/Madrid').time.split(':').map(Number);
  const currentHour = hour + minute / 60;
  const endHour = daysAgo < 1 ? Math.min(currentHour, CLOSING_HOUR) : CLOSING_HOUR;
  // Today needs a history before the shops open too.
  const startHour = Math.max(0, Math.min(OPENING_HOUR, endHour - 1));
  const eventHour = endHour - (daysAgo % 1) * (endHour - startHour);
  return addFullDays(now, (eventHour - currentHour) / HOURS_PER_DAY - Math.floor(daysAgo));
}
