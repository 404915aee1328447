import type {LocalDate} from '../models/calendar';
import type {FuelLog, RecordReader} from '../models/records';
import {MEALS_RANGE, SLEEP_HOURS_RANGE, WATER_CUPS_RANGE} from './limits';
import type {FUEL_FIELDS} from './score';

export type FuelField = (typeof FUEL_FIELDS)[number];

export const FUEL_RANGES = {
  waterCups: WATER_CUPS_RANGE,
  meals: MEALS_RANGE,
  sleepHours: SLEEP_HOURS_RANGE,
};

/** Returns the log of `date`, with zeros while nothing is logged. */
export function getFuelLog(reader: RecordReader, date: LocalDate): FuelLog {
  return reader.get('fuelLogs', date) ?? {date, waterCups: 0, meals: 0, sleepHours: 0};
}
