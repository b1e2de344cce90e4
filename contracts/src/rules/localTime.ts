import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

/** The wall-clock reading of an instant in one time zone. */
export interface LocalTime {
  /** YYYY-MM-DD */
  day: string;
  /** HH:mm */
  time: string;
  /** 0 for Monday to 6 for Sunday. */
  weekdayIndex: number;
}

const formatterByTimezone = new Map<string, Intl.DateTimeFormat>();

// TZDate from @date-fns/tz needs Intl polyfills on Hermes; numeric fields are supported natively.
function getFormatter(timezone: string): Intl.DateTimeFormat {
  const formatter =
    formatterByTimezone.get(timezone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone: timezone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatterByTimezone.set(timezone, formatter);
  return formatter;
}

/** Returns the IANA name in its proper case, or null. Offsets such as +01:00 are refused: they ignore summer time. */
export function normalizeTimezone(timezone: string): string | null {
  if (!/^(?:UTC|[a-z]+\/[\w/+-]+)$/i.test(timezone)) {
    return null;
  }
  try {
    const resolvedName = getFormatter(timezone).resolvedOptions().timeZone;
    // Intl also replaces some current names with legacy ones (Europe/Kyiv with Europe/Kiev).
    return resolvedName.toLowerCase() === timezone.toLowerCase() ? resolvedName : timezone;
  } catch {
    return null;
  }
}

export function getLocalTime(instant: Date | string, timezone: string): LocalTime {
  const [dayOfMonth, month, year, hour, minute] = getFormatter(timezone).format(new Date(instant)).split(/\D+/);
  const day = `${year}-${month}-${dayOfMonth}`;
  return { day, time: `${hour}:${minute}`, weekdayIndex: getISODay(parseISO(day)) - 1 };
}

/** Formats `instant` in `timezone`, as in "Fri 22 Jan, 11:00". */
export function formatLocalDateTime(instant: Date | string, timezone: string): string {
  const { day, time } = getLocalTime(instant, timezone);
  return `${format(parseISO(day), 'EEE d MMM')}, ${time}`;
}
