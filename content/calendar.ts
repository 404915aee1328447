import {eachDayOfInterval, format} from 'date-fns';

const LEAP_YEAR = 2000;

/** "01-01" to "12-31", including "02-29". */
export const MONTH_DAYS = eachDayOfInterval({
  start: new Date(LEAP_YEAR, 0, 1),
  end: new Date(LEAP_YEAR, 11, 31),
}).map(date => format(date, 'MM-dd'));

export function findMissingMonthDays(monthDays: string[]): string[] {
  return MONTH_DAYS.filter(monthDay => !monthDays.includes(monthDay));
}
