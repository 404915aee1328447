import {format} from 'date-fns/format';
import type {LocalDate} from '../models/calendar';
import {toDisplayDate} from './calendar';

const DATE_PATTERNS = {
  weekdayInitial: 'EEEEE', // F
  shortWeekday: 'EEE', // Fri
  weekday: 'EEEE', // Friday
  day: 'd', // 15
  month: 'MMMM yyyy', // January 2027
  short: 'MMM d', // Jan 15
  shortWithYear: 'MMM d, yyyy',
  shortWithWeekday: 'EEE, MMM d',
  shortWithWeekdayAndYear: 'EEE, MMM d, yyyy',
  long: 'MMMM d', // January 15
  longWithYear: 'MMMM d, yyyy',
  longWithWeekday: 'EEEE, MMMM d',
};

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Formats a calendar date, or the date of an instant in the phone's time zone. */
export function formatDate(date: LocalDate | Date, style: DateStyle): string {
  return format(typeof date === 'string' ? toDisplayDate(date) : date, DATE_PATTERNS[style]);
}
