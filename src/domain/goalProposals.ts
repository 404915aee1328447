import type {LocalDate} from '../models/calendar';
import type {Goal} from '../models/records';
import {addDaysToDate, countDaysBetween, DAYS_PER_WEEK} from './calendar';
import {roundToMillionths} from './decimal';

const HORIZON_DAY_COUNTS = {year: 365, q90: 90, d30: 30, week: DAYS_PER_WEEK};

export function proposeStartDate(today: LocalDate, parent?: Goal): LocalDate {
  return parent && parent.startDate > today ? parent.startDate : today;
}

/** Returns the end of the horizon, or the parent's due date if that is earlier. */
export function proposeDueDate(
  horizon: Goal['horizon'],
  startDate: LocalDate,
  parent?: Goal,
): LocalDate {
  const dueDate = addDaysToDate(startDate, HORIZON_DAY_COUNTS[horizon]);
  return parent && parent.dueDate < dueDate ? parent.dueDate : dueDate;
}

/**
 * Returns a child's even share of what `parent` has left, rounded up: to a whole number if the
 * parent counts in whole numbers, and otherwise to two decimals.
 */
export function proposeTarget(parent: Goal, startDate: LocalDate, dueDate: LocalDate): number {
  const stepsPerUnit = Number.isInteger(parent.targetValue) ? 1 : 100;
  const remainingDayCount = Math.max(1, countDaysBetween(startDate, parent.dueDate));
  const share = Math.min(1, countDaysBetween(startDate, dueDate) / remainingDayCount);
  const remainingStepCount = (parent.targetValue - parent.currentValue) * stepsPerUnit;
  return Math.max(1, Math.ceil(roundToMillionths(remainingStepCount * share))) / stepsPerUnit;
}
