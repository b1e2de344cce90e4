import type { LocalTime } from './localTime';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

/** HH:mm times. A `closesAt` at or before `opensAt` falls on the next day. */
export interface OpeningPeriod {
  opensAt: string;
  closesAt: string;
}

export type OpeningHours = Record<Weekday, OpeningPeriod[]>;

interface OpenState {
  isOpen: boolean;
  /** The state with its next change, as in "Open until 20:30" or "Opens Monday 09:00". */
  description: string;
}

interface HoursRow {
  weekdays: Weekday[];
  /** As in "Mon–Fri". */
  daysLabel: string;
  /** As in "09:00–14:00, 17:00–20:30" or "Closed". */
  hoursLabel: string;
}

/** An opening period with its bounds in minutes from today's midnight. */
interface Interval extends OpeningPeriod {
  start: number;
  end: number;
}

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
// Yesterday can run past midnight, and the next opening can be a full week ahead.
const DAY_OFFSETS = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

function parseMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function getWeekday(now: LocalTime, dayOffset = 0): Weekday {
  return WEEKDAYS[(now.weekdayIndex + dayOffset + WEEKDAYS.length) % WEEKDAYS.length] as Weekday;
}

function listDayIntervals(hours: OpeningHours, now: LocalTime, dayOffset: number): Interval[] {
  return hours[getWeekday(now, dayOffset)].map(({ opensAt, closesAt }) => {
    const closingDayOffset = closesAt <= opensAt ? dayOffset + 1 : dayOffset;
    return {
      opensAt,
      closesAt,
      start: dayOffset * MINUTES_PER_DAY + parseMinutes(opensAt),
      end: closingDayOffset * MINUTES_PER_DAY + parseMinutes(closesAt),
    };
  });
}

function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const interval of [...intervals].sort((a, b) => a.start - b.start)) {
    const previous = merged.at(-1);
    if (!previous || interval.start > previous.end) {
      merged.push({ ...interval });
    } else if (interval.end > previous.end) {
      previous.end = interval.end;
      previous.closesAt = interval.closesAt;
    }
  }
  return merged;
}

/** `now` must be in the time zone of the point. */
export function isOpenAt(hours: OpeningHours, now: LocalTime): boolean {
  const minute = parseMinutes(now.time);
  return [-1, 0].some((dayOffset) =>
    listDayIntervals(hours, now, dayOffset).some(({ start, end }) => start <= minute && minute < end),
  );
}

function describeNextChange(hours: OpeningHours, now: LocalTime): string {
  const minute = parseMinutes(now.time);
  const intervals = mergeIntervals(DAY_OFFSETS.flatMap((dayOffset) => listDayIntervals(hours, now, dayOffset)));
  const interval = intervals.find(({ end }) => end > minute);
  if (!interval) {
    return 'Closed';
  }

  const getDayName = (minutes: number): string => WEEKDAY_NAMES[getWeekday(now, Math.floor(minutes / MINUTES_PER_DAY))];
  const { start, end, opensAt, closesAt } = interval;
  if (start > minute) {
    return start < MINUTES_PER_DAY ? `Opens today ${opensAt}` : `Opens ${getDayName(start)} ${opensAt}`;
  }
  if (end - minute >= MINUTES_PER_WEEK) {
    return 'Open 24 hours';
  }
  if (end - minute <= MINUTES_PER_DAY) {
    return `Open until ${closesAt}`;
  }
  return `Open until ${getDayName(end - parseMinutes(closesAt))} ${closesAt}`;
}

/** `now` must be in the time zone of the point. */
export function getOpenState(hours: OpeningHours, now: LocalTime): OpenState {
  return { isOpen: isOpenAt(hours, now), description: describeNextChange(hours, now) };
}

function formatPeriods(periods: OpeningPeriod[]): string {
  if (periods.some(({ opensAt, closesAt }) => opensAt === '00:00' && closesAt === '24:00')) {
    return '24 hours';
  }
  return periods.map(({ opensAt, closesAt }) => `${opensAt}–${closesAt}`).join(', ') || 'Closed';
}

/** Groups consecutive weekdays that have the same hours. */
export function listHoursRows(hours: OpeningHours): HoursRow[] {
  const rows: HoursRow[] = [];
  for (const weekday of WEEKDAYS) {
    const dayLabel = WEEKDAY_NAMES[weekday].slice(0, 3);
    const hoursLabel = formatPeriods(hours[weekday]);
    const previous = rows.at(-1);
    if (previous?.hoursLabel === hoursLabel) {
      previous.weekdays.push(weekday);
      previous.daysLabel = `${previous.daysLabel.slice(0, 3)}–${dayLabel}`;
    } else {
      rows.push({ weekdays: [weekday], daysLabel: dayLabel, hoursLabel });
    }
  }
  return rows;
}
