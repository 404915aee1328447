import type {LocalDate, LocalTime} from '../models/calendar';

export const DAYS_PER_WEEK = 7;
/** ISO weekday numbers, Monday 1 to Sunday 7. */
export const ALL_WEEKDAYS: readonly number[] = [1, 2, 3, 4, 5, 6, 7];
/** The local time at which missed-day alerts go out and yesterday closes to editing. */
const YESTERDAY_CLOSING_TIME: LocalTime = '10:00';

const DAYS_IN_SHORTEST_MONTH = 28;
export const MILLISECONDS_PER_DAY = 86_400_000;
const FORMAT_OPTIONS = {
  date: {year: 'numeric', month: '2-digit', day: '2-digit'},
  time: {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'},
} as const;

// Constructing a formatter is slow, above all in Hermes on Android.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function createFormatter(
  options: Intl.DateTimeFormatOptions,
  timeZone: string,
): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {...options, timeZone});
  } catch {
    // Hermes knows only the zone names of the operating system, so an older phone rejects a renamed
    // zone such as Europe/Kyiv. The phone's own zone is then the closest one available.
    return new Intl.DateTimeFormat('en-US', options);
  }
}

// Callers parse `format`, because `formatToParts` is unreliable in Hermes on iOS.
function formatInZone(instant: Date, timeZone: string, kind: 'date' | 'time'): string {
  const cacheKey = `${kind}:${timeZone}`;
  const formatter = formatterCache.get(cacheKey) ?? createFormatter(FORMAT_OPTIONS[kind], timeZone);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(instant);
}

/** Returns the calendar date of `instant` in `timeZone`. Throws instead of returning an invalid one. */
export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  const formattedDate = formatInZone(instant, timeZone, 'date');
  const match = /^(\d{2})\/(\d{2})\/(\d{4})$/.exec(formattedDate);
  if (!match) {
    throw new RangeError(`Expected MM/DD/YYYY for timeZone ${timeZone}, got "${formattedDate}"`);
  }
  const [, month, day, year] = match;
  return `${year}-${month}-${day}`;
}

/** Returns the wall-clock time of `instant` in `timeZone`, from 00:00 to 23:59. */
export function getLocalTime(instant: Date, timeZone: string): LocalTime {
  // Hermes on Android can number the hours from 1 to 24, even with `hourCycle: 'h23'`.
  const formattedTime = formatInZone(instant, timeZone, 'time').replace(/^24:/, '00:');
  if (!/^([01]\d|2[0-3]):\d{2}$/.test(formattedTime)) {
    throw new RangeError(`Expected HH:mm for timeZone ${timeZone}, got "${formattedTime}"`);
  }
  return formattedTime;
}

// A date-only ISO string parses as UTC midnight, where every day has 24 hours.
function toUtcMidnight(date: LocalDate): Date {
  return new Date(date);
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  // Streaks step through years of dates, and most steps stay within a month and need no Date.
  const day = Number(date.slice(8)) + dayCount;
  if (day >= 1 && day <= DAYS_IN_SHORTEST_MONTH) {
    return date.slice(0, 8) + String(day).padStart(2, '0');
  }
  const timestamp = toUtcMidnight(date).getTime() + dayCount * MILLISECONDS_PER_DAY;
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns `endDate` minus `startDate` in days: 0 for the same date, negative for an earlier one. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  const milliseconds = toUtcMidnight(endDate).getTime() - toUtcMidnight(startDate).getTime();
  return milliseconds / MILLISECONDS_PER_DAY;
}

/** Lists the dates from `startDate` to `endDate`, both included. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({length}, (_, index) => addDaysToDate(startDate, index));
}

/** Lists the `dayCount` dates that end with `endDate`, oldest first. */
export function listDatesEndingOn(endDate: LocalDate, dayCount: number): LocalDate[] {
  return listDates(addDaysToDate(endDate, 1 - dayCount), endDate);
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const midnight = toUtcMidnight(date);
  const timestamp = Date.UTC(midnight.getUTCFullYear(), midnight.getUTCMonth() + monthOffset);
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: LocalDate): number {
  return toUtcMidnight(date).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDaysToDate(date, 1 - getIsoWeekday(date));
}

/** Lists Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return listDates(weekStart, addDaysToDate(weekStart, DAYS_PER_WEEK - 1));
}

/** Returns noon of `date` in the phone's zone, which date-fns `format` prints as that same date. */
export function toDisplayDate(date: LocalDate): Date {
  const midnight = toUtcMidnight(date);
  return new Date(midnight.getUTCFullYear(), midnight.getUTCMonth(), midnight.getUTCDate(), 12);
}

/** Lists the dates open to editing at `localTime`: `today`, then yesterday until 10:00. */
export function getEditableDates(today: LocalDate, localTime: LocalTime): LocalDate[] {
  return localTime < YESTERDAY_CLOSING_TIME ? [today, addDaysToDate(today, -1)] : [today];
}
