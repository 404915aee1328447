import type {LocalDate} from '../models/calendar';
import type {Goal} from '../models/records';
import {countDaysBetween, DAYS_PER_WEEK} from './calendar';
import {clampValue, roundToMillionths, toMillionths} from './decimal';

export type PaceInput = Pick<Goal, 'startDate' | 'dueDate' | 'targetValue' | 'currentValue'>;
export type PaceStatus = 'on_pace' | 'behind' | 'done';

/** `amount` in each `period`. The period `total` means `amount` once, by the due date. */
export interface CatchUpRate {
  amount: number;
  period: 'day' | 'week' | 'month' | 'total';
}

const ON_PACE_PERCENT = 90;
const DAYS_PER_PERIOD = {day: 1, week: DAYS_PER_WEEK, month: 30} as const;

export function isTargetReached(goal: PaceInput): boolean {
  return goal.currentValue >= goal.targetValue;
}

/** A goal is on pace while (currentValue / targetValue) / (elapsed days / total days) ≥ 0.9. */
export function getPaceStatus(goal: PaceInput, today: LocalDate): PaceStatus {
  if (isTargetReached(goal)) {
    return 'done';
  }
  const elapsedDayCount = countDaysBetween(goal.startDate, today);
  const totalDayCount = countDaysBetween(goal.startDate, goal.dueDate);
  // Cross-multiplied integers compare exactly. On day 0 or earlier, `required` is at most 0.
  const actual = BigInt(toMillionths(goal.currentValue)) * BigInt(totalDayCount * 100);
  const required =
    BigInt(toMillionths(goal.targetValue)) * BigInt(elapsedDayCount * ON_PACE_PERCENT);
  return actual >= required ? 'on_pace' : 'behind';
}

export function isPastDue(goal: PaceInput, today: LocalDate): boolean {
  return today > goal.dueDate && !isTargetReached(goal);
}

/** Returns the share of the target that is reached, from 0 to 1. */
export function getProgressShare(goal: PaceInput): number {
  return Math.min(goal.currentValue / goal.targetValue, 1);
}

/** Returns the share of the goal's days that have elapsed, from 0 to 1. */
export function getElapsedShare(goal: PaceInput, today: LocalDate): number {
  const share =
    countDaysBetween(goal.startDate, today) / countDaysBetween(goal.startDate, goal.dueDate);
  return clampValue(share, {min: 0, max: 1});
}

/** Returns the value that even progress reaches by `today`. */
export function getExpectedValue(goal: PaceInput, today: LocalDate): number {
  return roundToMillionths(goal.targetValue * getElapsedShare(goal, today));
}

/**
 * Returns a rate that reaches the target by the due date, such as 2 a week, or null if the goal is
 * done or past due. A goal counted in whole numbers gets a whole rate; others get two decimals.
 */
export function getCatchUpRate(goal: PaceInput, today: LocalDate): CatchUpRate | null {
  if (isTargetReached(goal) || isPastDue(goal, today)) {
    return null;
  }
  const remainingValue = roundToMillionths(goal.targetValue - goal.currentValue);
  const firstDate = today > goal.startDate ? today : goal.startDate;
  const remainingDayCount = countDaysBetween(firstDate, goal.dueDate);
  const isWhole = Number.isInteger(goal.targetValue) && Number.isInteger(goal.currentValue);
  const stepsPerUnit = isWhole ? 1 : 100;
  const periods =
    remainingDayCount > DAYS_PER_WEEK ? (['week', 'month'] as const) : (['day'] as const);

  for (const period of periods) {
    const periodCount = remainingDayCount / DAYS_PER_PERIOD[period];
    const stepCount = roundToMillionths((remainingValue * stepsPerUnit) / periodCount);
    // Rounding up less than one step would overstate the rate, so a longer period is used then.
    if (periodCount > 1 && stepCount >= 1) {
      return {amount: Math.ceil(stepCount) / stepsPerUnit, period};
    }
  }
  return {amount: remainingValue, period: 'total'};
}
