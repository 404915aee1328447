import type {LocalDate} from '../models/calendar';
import {getLogId, type Identified, type RecordReader, type RoutineItem} from '../models/records';
import {isAwayDate} from './away';
import {addDaysToDate, listDates} from './calendar';
import {isItemDue} from './schedule';

export interface Streak {
  currentStreak: number;
  bestStreak: number;
}

export interface StreakInput {
  /** In any order. Duplicates and dates after `today` are ignored. */
  completedDates: readonly LocalDate[];
  today: LocalDate;
  /** Dates that neither break nor extend a streak, unless they are also completed. */
  excludedDates?: readonly LocalDate[];
}

type DatePredicate = (date: LocalDate) => boolean;

interface StreakRule {
  isCompleted: DatePredicate;
  isExcluded: DatePredicate;
}

/** Tells whether every date after `startDate` and before `endDate` is excluded. */
function isGapExcluded(
  startDate: LocalDate,
  endDate: LocalDate,
  isExcluded: DatePredicate,
): boolean {
  let date = addDaysToDate(startDate, 1);
  while (date < endDate && isExcluded(date)) {
    date = addDaysToDate(date, 1);
  }
  return date >= endDate;
}

function scanCompletedDates(
  completedDates: readonly LocalDate[],
  today: LocalDate,
  isExcluded: DatePredicate,
): Streak {
  const sortedDates = [...new Set(completedDates)].filter(date => date <= today).sort();
  let previousDate: LocalDate | undefined;
  let length = 0;
  let bestStreak = 0;
  for (const date of sortedDates) {
    length = previousDate && isGapExcluded(previousDate, date, isExcluded) ? length + 1 : 1;
    bestStreak = Math.max(bestStreak, length);
    previousDate = date;
  }
  const isCurrent = previousDate !== undefined && isGapExcluded(previousDate, today, isExcluded);
  return {currentStreak: isCurrent ? length : 0, bestStreak};
}

function countBackFromToday(today: LocalDate, {isCompleted, isExcluded}: StreakRule): number {
  let length = 0;
  for (let date = today; ; date = addDaysToDate(date, -1)) {
    if (isCompleted(date)) {
      length += 1;
    } else if (date !== today && !isExcluded(date)) {
      return length;
    }
  }
}

/** Counts consecutive completed dates. While today is pending, a streak counts through yesterday. */
export function calculateStreak({completedDates, today, excludedDates}: StreakInput): Streak {
  const excludedDateSet = new Set(excludedDates);
  return scanCompletedDates(completedDates, today, date => excludedDateSet.has(date));
}

/** Reads every check-in. Use `countCurrentCheckInStreak` where the best streak is not needed. */
export function calculateCheckInStreak(reader: RecordReader, today: LocalDate): Streak {
  const completedDates = reader.list('checkIns').map(checkIn => checkIn.date);
  return scanCompletedDates(completedDates, today, date => isAwayDate(reader, date));
}

/** Reads only the days of the current streak. */
export function countCurrentCheckInStreak(reader: RecordReader, today: LocalDate): number {
  return countBackFromToday(today, {
    isCompleted: date => reader.get('checkIns', date) !== undefined,
    isExcluded: date => isAwayDate(reader, date),
  });
}

// No day before the first schedule belongs to a streak, so that date bounds every scan.
function getFirstDate(item: RoutineItem, today: LocalDate): LocalDate {
  return item.schedules[0]?.effectiveFrom ?? today;
}

function createHabitRule(
  reader: RecordReader,
  item: Identified<RoutineItem>,
  firstDate: LocalDate,
): StreakRule {
  return {
    isCompleted: date =>
      date >= firstDate && reader.get('routineLogs', getLogId(item.id, date))?.done === true,
    isExcluded: date => date >= firstDate && (!isItemDue(item, date) || isAwayDate(reader, date)),
  };
}

/** Reads each day of the item's life. Use `countCurrentHabitStreak` where the best is not needed. */
export function calculateHabitStreak(
  reader: RecordReader,
  item: Identified<RoutineItem>,
  today: LocalDate,
): Streak {
  const firstDate = getFirstDate(item, today);
  const {isCompleted, isExcluded} = createHabitRule(reader, item, firstDate);
  return scanCompletedDates(listDates(firstDate, today).filter(isCompleted), today, isExcluded);
}

/** Reads only the days of the current streak. Unscheduled and away days do not break it. */
export function countCurrentHabitStreak(
  reader: RecordReader,
  item: Identified<RoutineItem>,
  today: LocalDate,
): number {
  return countBackFromToday(today, createHabitRule(reader, item, getFirstDate(item, today)));
}
