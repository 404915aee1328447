import type {LocalDate} from '../models/calendar';
import {AREAS, type CheckIn, type RecordReader} from '../models/records';
import {listCheckIns} from './areaTrend';
import {listDatesEndingOn} from './calendar';
import {averageValues, roundToTenths} from './decimal';
import {calculateDailyScore, FUEL_TARGETS, type ItemPoints} from './score';

const OBSERVED_DAY_COUNT = 28;
const MIN_DAY_COUNT_PER_SIDE = 4;
const MIN_RATING_DIFFERENCE = 0.3;

const FACTORS = ['sleepHours', 'waterCups', 'routines', 'training'] as const;
type Factor = (typeof FACTORS)[number];

interface ObservedSide {
  dayCount: number;
  /** The mean of all five ratings, rounded to one decimal. */
  averageRating: number;
}

/** The athlete's ratings on the days that met a target, against the days that did not. */
export interface Observation {
  factor: Factor;
  met: ObservedSide;
  unmet: ObservedSide;
}

function areAllItemsDone({dueCount, doneCount}: ItemPoints): boolean | null {
  return dueCount > 0 ? doneCount === dueCount : null;
}

/** Returns null for a day that says nothing about `factor`: it was not logged, or was not due. */
function isFactorMet(reader: RecordReader, factor: Factor, date: LocalDate): boolean | null {
  if (factor === 'routines') {
    return areAllItemsDone(calculateDailyScore(reader, date).routines);
  }
  if (factor === 'training') {
    const {training} = calculateDailyScore(reader, date);
    return training.isMetByStatus ? null : areAllItemsDone(training);
  }
  const amount = reader.get('fuelLogs', date)?.[factor];
  return amount ? amount >= FUEL_TARGETS[factor] : null;
}

function summarizeSide(checkIns: CheckIn[]): ObservedSide {
  const ratings = checkIns.flatMap(checkIn => AREAS.map(area => checkIn[area]));
  return {dayCount: checkIns.length, averageRating: roundToTenths(averageValues(ratings))};
}

function observeFactor(
  reader: RecordReader,
  factor: Factor,
  checkIns: CheckIn[],
): Observation | null {
  const met = checkIns.filter(({date}) => isFactorMet(reader, factor, date) === true);
  const unmet = checkIns.filter(({date}) => isFactorMet(reader, factor, date) === false);
  return Math.min(met.length, unmet.length) >= MIN_DAY_COUNT_PER_SIDE
    ? {factor, met: summarizeSide(met), unmet: summarizeSide(unmet)}
    : null;
}

function getDifference({met, unmet}: Observation): number {
  return roundToTenths(met.averageRating - unmet.averageRating);
}

/**
 * Returns the factor that goes with the largest rise in ratings over the four weeks to `endDate`.
 * A fall is never reported: from so few days it would be chance, and read as advice to sleep less.
 */
export function findObservation(reader: RecordReader, endDate: LocalDate): Observation | null {
  const checkIns = listCheckIns(reader, listDatesEndingOn(endDate, OBSERVED_DAY_COUNT));
  const [strongest] = FACTORS.flatMap(factor => observeFactor(reader, factor, checkIns) ?? [])
    .filter(observation => getDifference(observation) >= MIN_RATING_DIFFERENCE)
    .sort((first, second) => getDifference(second) - getDifference(first));
  return strongest ?? null;
}
