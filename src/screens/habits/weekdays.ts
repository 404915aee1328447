import {t} from 'i18next';
import {z} from 'zod';
import {addDaysToDate, DAYS_PER_WEEK} from '../../domain/calendar';
import {type DateStyle, formatDate} from '../../domain/dateFormats';

/** Any Sunday: adding an ISO weekday to it gives a date with that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';

export const weekdaysSchema = z.array(z.number()).min(1, {error: () => t('habits.daysRequired')});

export function formatWeekday(weekday: number, style: DateStyle): string {
  return formatDate(addDaysToDate(REFERENCE_SUNDAY, weekday), style);
}

/** Spells a schedule's days: "Every day", "Weekdays", "Weekends" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const sortedWeekdays = [...weekdays].sort();
  if (sortedWeekdays.length === DAYS_PER_WEEK) {
    return t('habits.everyDay');
  }
  if (sortedWeekdays.join() === '1,2,3,4,5') {
    return t('habits.weekdays');
  }
  if (sortedWeekdays.join() === '6,7') {
    return t('habits.weekends');
  }
  return sortedWeekdays.map(weekday => formatWeekday(weekday, 'shortWeekday')).join(', ');
}
