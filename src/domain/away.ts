import type {LocalDate} from '../models/calendar';
import type {AwayPeriod, Identified, RecordReader} from '../models/records';
import {addDaysToDate, countDaysBetween} from './calendar';
import {MAX_AWAY_DAY_COUNT} from './limits';

export type AwayPeriodError = 'starts_in_past' | 'ends_before_start' | 'too_long';

export function findAwayPeriod(
  reader: RecordReader,
  date: LocalDate,
): Identified<AwayPeriod> | undefined {
  return findOverlappingPeriod(reader, {startDate: date, endDate: date});
}

/** Tells whether an away period covers `date`, with or without a check-in on it. */
export function isAwayDate(reader: RecordReader, date: LocalDate): boolean {
  return findAwayPeriod(reader, date) !== undefined;
}

/** Returns a saved period that shares a date with `period`. */
export function findOverlappingPeriod(
  reader: RecordReader,
  period: AwayPeriod,
): Identified<AwayPeriod> | undefined {
  return reader
    .list('awayPeriods')
    .find(other => other.startDate <= period.endDate && period.startDate <= other.endDate);
}

export function countAwayDays(period: AwayPeriod): number {
  return countDaysBetween(period.startDate, period.endDate) + 1;
}

/** Returns the first day from `today` on that is not yet away, as a period of one day. */
export function suggestAwayPeriod(reader: RecordReader, today: LocalDate): AwayPeriod {
  const period = findAwayPeriod(reader, today);
  return period
    ? suggestAwayPeriod(reader, addDaysToDate(period.endDate, 1))
    : {startDate: today, endDate: today};
}

/** Returns why a new period cannot be saved, or null if it can. */
export function validateAwayPeriod(period: AwayPeriod, today: LocalDate): AwayPeriodError | null {
  if (period.startDate < today) {
    return 'starts_in_past';
  }
  if (period.endDate < period.startDate) {
    return 'ends_before_start';
  }
  return countAwayDays(period) > MAX_AWAY_DAY_COUNT ? 'too_long' : null;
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
