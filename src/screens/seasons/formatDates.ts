import {t} from 'i18next';
import {formatDate} from '../../domain/dateFormats';
import type {LocalDate} from '../../models/calendar';

/** Returns "Jan 15 – Jan 21", or "Jan 15" for a single day. */
export function formatDateRange({
  startDate,
  endDate,
}: {
  startDate: LocalDate;
  endDate: LocalDate;
}): string {
  const start = formatDate(startDate, 'short');
  return startDate === endDate
    ? start
    : t('seasons.dateRange', {start, end: formatDate(endDate, 'short')});
}
