import { formatCount, formatPhone, type Contact } from '@cornerpost/contracts';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Rounds up to the largest unit: "45 seconds", "10 minutes" or "3 hours". */
export function formatWaitTime(seconds: number): string {
  if (seconds < 60) {
    return formatCount(seconds, 'second');
  }
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60 ? formatCount(minutes, 'minute') : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Formats as "9:05". */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats as "Wed 6 Jan, 16:02" in the time zone of the device. */
export function formatDateTime(instant: string): string {
  return format(instant, 'EEE d MMM, HH:mm');
}

/** Formats as "Last updated today at 09:12" in the time zone of the device. */
export function formatLastUpdated(updatedAt: number, now: Date): string {
  const day = ['today', 'yesterday'][differenceInCalendarDays(now, updatedAt)] ?? format(updatedAt, 'EEE d MMM');
  return `Last updated ${day} at ${format(updatedAt, 'HH:mm')}`;
}

export function formatContact({ kind, value }: Contact): string {
  return kind === 'phone' ? formatPhone(value) : value;
}

/** Formats as "Marta García · Librería Norte", leaving out empty parts. */
export function joinDetails(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
