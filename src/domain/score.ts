import type {LocalDate} from '../models/calendar';
import {AREAS, getLogId, type RecordReader} from '../models/records';
import {isAwayDate} from './away';
import {listWeekDates} from './calendar';
import {
  MILLIONTHS_PER_UNIT,
  roundToMillionths,
  roundToTenths,
  sumValues,
  toMillionths,
} from './decimal';
import {RATING_RANGE} from './limits';
import {doesItemExist, getDueSchedule, isItemDue} from './schedule';

export const MAX_POINTS = {checkIn: 50, routines: 25, training: 12.5, fuel: 12.5} as const;
export const FUEL_TARGETS = {waterCups: 8, meals: 3, sleepHours: 8} as const;
export const FUEL_FIELDS = ['waterCups', 'meals', 'sleepHours'] as const;
/** Shown in place of a score or a GPA that does not exist. */
export const NO_VALUE_TEXT = '—';

/** The routine or training part of a day. */
export interface ItemPoints {
  points: number;
  /** Items that exist on the date, due or not. */
  itemCount: number;
  dueCount: number;
  /** Due items that are done, or at their target. */
  doneCount: number;
}

export interface DailyScore {
  /** 0 to 100. */
  score: number;
  checkIn: {points: number; ratingTotal: number | null};
  routines: ItemPoints;
  training: ItemPoints & {isMetByStatus: boolean};
  fuel: {points: number; metCount: number};
}

/**
 * - `scored`: checked in, or today with some points.
 * - `missed`: a past day without a check-in, which may still have points.
 * - `away`: in an away period, without a check-in.
 * - `none`: before onboarding, in the future, or today without points.
 */
export type DayState = 'scored' | 'missed' | 'away' | 'none';

export interface DaySummary {
  date: LocalDate;
  /** Null in the states `away` and `none`. */
  score: number | null;
  state: DayState;
}

/** The dates that can have a score: from the profile's `startDate` to `today`. */
export interface ScoringRange {
  startDate: LocalDate;
  today: LocalDate;
}

export interface WeeklyScore {
  /** Null when no day counts. */
  score: number | null;
  countedDayCount: number;
  /** True until the week's Sunday is over. */
  isSoFar: boolean;
  /** Monday to Sunday. */
  days: DaySummary[];
}

function scoreCheckIn(reader: RecordReader, date: LocalDate): DailyScore['checkIn'] {
  const checkIn = reader.get('checkIns', date);
  if (!checkIn) {
    return {points: 0, ratingTotal: null};
  }
  const ratingTotal = sumValues(AREAS.map(area => checkIn[area]));
  const minTotal = AREAS.length * RATING_RANGE.min;
  const maxTotal = AREAS.length * RATING_RANGE.max;
  const points = (MAX_POINTS.checkIn * (ratingTotal - minTotal)) / (maxTotal - minTotal);
  return {points, ratingTotal};
}

/** `dueShares` holds each due item's completion, from 0 to 1. */
function scoreItems(maxPoints: number, itemCount: number, dueShares: number[]): ItemPoints {
  const dueCount = dueShares.length;
  if (dueCount === 0) {
    return {points: itemCount > 0 ? maxPoints : 0, itemCount, dueCount, doneCount: 0};
  }
  const doneCount = dueShares.filter(share => share === 1).length;
  return {points: (maxPoints * sumValues(dueShares)) / dueCount, itemCount, dueCount, doneCount};
}

function scoreRoutines(reader: RecordReader, date: LocalDate): DailyScore['routines'] {
  const items = reader.list('routineItems').filter(item => doesItemExist(item, date));
  const dueShares = items
    .filter(item => isItemDue(item, date))
    .map(item => (reader.get('routineLogs', getLogId(item.id, date))?.done ? 1 : 0));
  return scoreItems(MAX_POINTS.routines, items.length, dueShares);
}

function scoreTraining(reader: RecordReader, date: LocalDate): DailyScore['training'] {
  const items = reader.list('trainingItems').filter(item => doesItemExist(item, date));
  const dueShares = items.flatMap(item => {
    const schedule = getDueSchedule(item, date);
    const amount = reader.get('trainingLogs', getLogId(item.id, date))?.amount ?? 0;
    return schedule ? [Math.min(amount / schedule.dailyTarget, 1)] : [];
  });
  const part = scoreItems(MAX_POINTS.training, items.length, dueShares);
  const isMetByStatus = reader.get('dayStatuses', date) !== undefined;
  return {...part, points: isMetByStatus ? MAX_POINTS.training : part.points, isMetByStatus};
}

function scoreFuel(reader: RecordReader, date: LocalDate): DailyScore['fuel'] {
  const log = reader.get('fuelLogs', date);
  const metCount = FUEL_FIELDS.filter(field => log && log[field] >= FUEL_TARGETS[field]).length;
  return {points: (MAX_POINTS.fuel * metCount) / FUEL_FIELDS.length, metCount};
}

/** Scores `date` with the items, schedules and targets that were in effect on it. */
export function calculateDailyScore(reader: RecordReader, date: LocalDate): DailyScore {
  const checkIn = scoreCheckIn(reader, date);
  const routines = scoreRoutines(reader, date);
  const training = scoreTraining(reader, date);
  const fuel = scoreFuel(reader, date);
  const score = roundToMillionths(checkIn.points + routines.points + training.points + fuel.points);
  return {score, checkIn, routines, training, fuel};
}

export function summarizeDay(
  reader: RecordReader,
  date: LocalDate,
  {startDate, today}: ScoringRange,
): DaySummary {
  if (date < startDate || date > today) {
    return {date, score: null, state: 'none'};
  }
  const {score} = calculateDailyScore(reader, date);
  if (reader.get('checkIns', date)) {
    return {date, score, state: 'scored'};
  }
  if (isAwayDate(reader, date)) {
    return {date, score: null, state: 'away'};
  }
  if (date < today) {
    return {date, score, state: 'missed'};
  }
  return score > 0 ? {date, score, state: 'scored'} : {date, score: null, state: 'none'};
}

/** Averages the week that contains `date`. Today counts once it is checked in. */
export function calculateWeeklyScore(
  reader: RecordReader,
  date: LocalDate,
  range: ScoringRange,
): WeeklyScore {
  const days = listWeekDates(date).map(weekDate => summarizeDay(reader, weekDate, range));
  const scores = days
    .filter(day => day.date < range.today || reader.get('checkIns', day.date))
    .flatMap(day => day.score ?? []);
  return {
    score: scores.length > 0 ? averageScores(scores) : null,
    countedDayCount: scores.length,
    isSoFar: days.some(day => day.date >= range.today),
    days,
  };
}

// Integer sums give the server's result to the last digit, however each language adds floats.
function averageScores(scores: number[]): number {
  return Math.round(sumValues(scores.map(toMillionths)) / scores.length) / MILLIONTHS_PER_UNIT;
}

/** Formats a score or points with one decimal when there is one: "87.5", "80", or "—" for null. */
export function formatScore(score: number | null): string {
  return score === null ? NO_VALUE_TEXT : String(roundToTenths(score));
}
