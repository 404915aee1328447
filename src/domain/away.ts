import type {LocalDate} from '../models/calendar';
import type {AwayPeriod, Identified, RecordReader} from '../models/records';
import {addDaysToDate, countDaysBetween} from './calendar';
import {MAX_AWAY_DAY_COUNT} from './limits';

export type AwayPeriodError = 'starts_in_past' | 'ends_before_start' | 'too_long';

export function findAwayPeriod(
  reader: RecordReader,
  date: LocalDate,
): Identified<AwayPeriod> | undefined {
  return reader
    .list('awayPeriods')
    .find(period => period.startDate <= date && date <= period.endDate);
}

/** Tells whether an away period covers `date`, with or without a check-in on it. */
export function isAwayDate(reader: RecordReader, date: LocalDate): boolean {
  return findAwayPeriod(reader, date) !== undefined;
}

/** Returns why a new period cannot be saved, or null if it can. */
export function validateAwayPeriod(period: AwayPeriod, today: LocalDate): AwayPeriodError | null {
  if (period.startDate < today) {
    return 'starts_in_past';
  }
  if (period.endDate < period.startDate) {
    return 'ends_before_start';
  }
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  return dayCount > MAX_AWAY_DAY_COUNT ? 'too_long' : null;
}

/**
 * Cancels a period from `today` on. Returns its past days, which must stay so that no past score or
 * streak changes, or null if it has none and can be deleted.
 */
export function endAwayPeriod(period: AwayPeriod, today: LocalDate): AwayPeriod | null {
  if (period.startDate >= today) {
    return null;
  }
  const endDate = period.endDate < today ? period.endDate : addDaysToDate(today, -1);
  return {startDate: period.startDate, endDate};
}
