import type {LocalDate} from '../models/calendar';
import type {RecordReader} from '../models/records';
import {listDatesEndingOn} from './calendar';

const WINDOW_DAY_COUNT = 5;
const MIN_LOW_DAY_COUNT = 3;
const MAX_LOW_RATING = 2;

/**
 * Tells whether Emotional was 2 or below on three of the five days that end with `today`. Days up
 * to `dismissedOn` do not count, so only three further low days bring the card back.
 */
export function shouldOfferSupport(
  records: RecordReader,
  today: LocalDate,
  dismissedOn?: LocalDate,
): boolean {
  const lowDates = listDatesEndingOn(today, WINDOW_DAY_COUNT)
    .filter(date => !dismissedOn || date > dismissedOn)
    .filter(date => (records.get('checkIns', date)?.emotional ?? Infinity) <= MAX_LOW_RATING);
  return lowDates.length >= MIN_LOW_DAY_COUNT;
}
