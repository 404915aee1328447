import type {LocalDate} from '../models/calendar';
import {type Area, AREAS, type CheckIn, type RecordReader} from '../models/records';
import {addDaysToDate, listDatesEndingOn} from './calendar';
import {averageValues, roundToTenths} from './decimal';

export const TREND_DAY_COUNT = 14;

export interface AreaTrend {
  area: Area;
  /** One for each of the last 14 days, oldest first. Null for a day without a check-in. */
  ratings: (number | null)[];
  /** Rounded to one decimal. */
  average: number;
  /** `average` minus that of the 14 days before. Null if those have no check-in. */
  change: number | null;
}

export function listCheckIns(reader: RecordReader, dates: readonly LocalDate[]): CheckIn[] {
  return dates.flatMap(date => reader.get('checkIns', date) ?? []);
}

/** Returns the mean rating of `area`, rounded to one decimal. `checkIns` must not be empty. */
export function averageArea(checkIns: readonly CheckIn[], area: Area): number {
  return roundToTenths(averageValues(checkIns.map(checkIn => checkIn[area])));
}

/** Returns a trend for each area, or none if the last 14 days have no check-in. */
export function listAreaTrends(reader: RecordReader, today: LocalDate): AreaTrend[] {
  const dates = listDatesEndingOn(today, TREND_DAY_COUNT);
  const checkIns = listCheckIns(reader, dates);
  if (checkIns.length === 0) {
    return [];
  }
  const earlierDates = dates.map(date => addDaysToDate(date, -TREND_DAY_COUNT));
  const earlierCheckIns = listCheckIns(reader, earlierDates);
  return AREAS.map(area => {
    const average = averageArea(checkIns, area);
    return {
      area,
      ratings: dates.map(date => reader.get('checkIns', date)?.[area] ?? null),
      average,
      change:
        earlierCheckIns.length > 0
          ? roundToTenths(average - averageArea(earlierCheckIns, area))
          : null,
    };
  });
}
