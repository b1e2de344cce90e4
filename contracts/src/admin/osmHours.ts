import { listHoursRows, WEEKDAYS, type OpeningHours, type OpeningPeriod, type Weekday } from '../rules/openingHours';
import { openingHoursSchema } from '../schemas/points';

// The weekly subset of OpenStreetMap's opening_hours syntax.

export const OSM_HOURS_EXAMPLE = 'Mo-Fr 09:00-14:00,17:00-20:30; Sa 10:00-14:00';

const DAY = '(?:mon?|tue?|wed?|thu?|fri?|sat?|sun?)';
const DAY_RANGE = `${DAY}(?:-${DAY})?`;
const PERIOD = '\\d{1,2}:\\d{2}-\\d{1,2}:\\d{2}';
const RULE_PATTERN = new RegExp(`^(${DAY_RANGE}(?:,${DAY_RANGE})*)?:? ?(?:(${PERIOD}(?:,${PERIOD})*)|off|closed)$`);
const ADDITIONAL_RULE_SEPARATOR = /(?<=\d|off|closed),(?=[a-z])/;

function createClosedHours(): OpeningHours {
  return { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] };
}

/** A range can wrap around the end of the week, as sa-mo does. */
function parseDayRange(range: string): Weekday[] {
  const [startIndex = 0, endIndex = startIndex] = range
    .split('-')
    .map((day) => WEEKDAYS.findIndex((weekday) => weekday.startsWith(day)));
  const dayCount = ((endIndex - startIndex + WEEKDAYS.length) % WEEKDAYS.length) + 1;
  return [...WEEKDAYS, ...WEEKDAYS].slice(startIndex, startIndex + dayCount);
}

function parsePeriod(period: string): OpeningPeriod {
  const [opensAt = '', closesAt = ''] = period.split('-').map((time) => time.padStart('HH:mm'.length, '0'));
  return { opensAt, closesAt };
}

/** A rule after a semicolon replaces the hours of its days; a rule after a comma adds to them. */
function splitRules(text: string): { rule: string; isAdditional: boolean }[] {
  return text
    .toLowerCase()
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([,;-]) ?/g, '$1')
    .replaceAll('24/7', '00:00-24:00')
    .trim()
    .split(';')
    .filter((group) => group !== '')
    .flatMap((group) =>
      group.split(ADDITIONAL_RULE_SEPARATOR).map((rule, index) => ({ rule, isAdditional: index > 0 })),
    );
}

/** Returns null for text outside the weekly subset, such as a rule for months or public holidays. */
export function parseOsmHours(text: string): OpeningHours | null {
  const hours = createClosedHours();
  const rules = splitRules(text);
  for (const { rule, isAdditional } of rules) {
    const match = RULE_PATTERN.exec(rule);
    if (!match) {
      return null;
    }
    const [, dayRanges = 'mo-su', periodList] = match;
    const periods = periodList?.split(',').map(parsePeriod) ?? [];
    for (const weekday of dayRanges.split(',').flatMap(parseDayRange)) {
      hours[weekday] = isAdditional && periods.length > 0 ? [...hours[weekday], ...periods] : periods;
    }
  }
  return rules.length > 0 && openingHoursSchema.safeParse(hours).success ? hours : null;
}

/** Never returns "24/7", which a spreadsheet would turn into a date. */
export function formatOsmHours(hours: OpeningHours): string {
  const rules = listHoursRows(hours).flatMap(({ weekdays: [weekday = 'mon'], daysLabel }) => {
    const dayRange = daysLabel.split('–').map((day) => day.slice(0, 2));
    const periods = hours[weekday].map(({ opensAt, closesAt }) => `${opensAt}-${closesAt}`);
    return periods.length > 0 ? `${dayRange.join('-')} ${periods.join(',')}` : [];
  });
  return rules.join('; ') || 'Mo-Su off';
}
