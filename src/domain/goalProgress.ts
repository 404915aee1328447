import type {Goal} from '../models/records';
import {clampValue, MAX_DECIMAL_PLACES, roundToMillionths} from './decimal';
import {GOAL_VALUE_RANGE} from './limits';
import {isTargetReached} from './pace';

const AMOUNT_FORMAT = new Intl.NumberFormat('en-US', {maximumFractionDigits: MAX_DECIMAL_PLACES});

/** An active goal whose target is reached reads as done. */
export function getGoalStatus(goal: Goal): Goal['status'] {
  return goal.status === 'active' && isTargetReached(goal) ? 'done' : goal.status;
}

/**
 * Applies `changes` and keeps the status in step: reaching the target finishes a goal, and falling
 * below it again reopens the goal. One that was dropped, or finished below its target, stays so.
 */
export function updateGoal(goal: Goal, changes: Partial<Goal>): Goal {
  const status = goal.status === 'done' && isTargetReached(goal) ? 'active' : goal.status;
  const updatedGoal = {...goal, status, ...changes};
  return {...updatedGoal, status: getGoalStatus(updatedGoal)};
}

/** Adds `amount`, which is negative for a correction, within the range of `currentValue`. */
export function addProgress(goal: Goal, amount: number): Goal {
  const currentValue = clampValue(roundToMillionths(goal.currentValue + amount), GOAL_VALUE_RANGE);
  return updateGoal(goal, {currentValue});
}

/** Tells whether progress on `goal` can count toward `ancestor`: both must name the same unit. */
export function canCountToward(goal: Goal, ancestor: Goal): boolean {
  const isSameUnit = goal.unit !== '' && goal.unit.toLowerCase() === ancestor.unit.toLowerCase();
  return isSameUnit && getGoalStatus(ancestor) === 'active';
}

/** Lists three amounts to add in one tap, scaled to the target: 1, 2 and 5 for a target of 10. */
export function listQuickAmounts({targetValue}: Pick<Goal, 'targetValue'>): number[] {
  if (targetValue < 1 || (targetValue < 5 && !Number.isInteger(targetValue))) {
    return [0.1, 0.25, 0.5];
  }
  if (targetValue < 5) {
    return [1, 2, 3];
  }
  if (targetValue < 250) {
    return [1, 2, 5];
  }
  return targetValue < 2500 ? [1, 10, 25] : [10, 50, 100];
}

/** Formats a goal's value with its unit, such as "1,200 shots". */
export function formatGoalAmount(value: number, unit = ''): string {
  return `${AMOUNT_FORMAT.format(value)} ${unit}`.trim();
}
