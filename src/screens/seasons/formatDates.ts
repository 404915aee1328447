import {format} from 'date-fns/format';
import {t} from 'i18next';
import {toDisplayDate} from '../../domain/calendar';
import type {LocalDate} from '../../models/calendar';

export function formatShortDate(date: LocalDate): string {
  return format(toDisplayDate(date), 'MMM d');
}

/** Returns "Jan 15 – Jan 21", or "Jan 15" for a single day. */
export function formatDateRange({
  startDate,
  endDate,
}: {
  startDate: LocalDate;
  endDate: LocalDate;
}): string {
  const start = formatShortDate(startDate);
  return startDate === endDate
    ? start
    : t('seasons.dateRange', {start, end: formatShortDate(endDate)});
}
