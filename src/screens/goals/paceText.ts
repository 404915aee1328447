import {t} from 'i18next';
import {formatGoalDate} from '../../domain/goalFields';
import {formatGoalAmount} from '../../domain/goalProgress';
import {getCatchUpRate, getExpectedValue, type PaceInput} from '../../domain/pace';
import type {LocalDate} from '../../models/calendar';
import type {Goal} from '../../models/records';

export function describeSchedule({horizon, dueDate}: Goal, today: LocalDate): string {
  const name = t(`goals.horizonGoals.${horizon}`);
  return dueDate === today
    ? t('goals.dueToday', {name})
    : t('goals.dueOn', {name, date: formatGoalDate(dueDate, today)});
}

export function describeProgress({currentValue, targetValue, unit}: Goal): string {
  return t('goals.progress', {
    current: formatGoalAmount(currentValue),
    target: formatGoalAmount(targetValue, unit),
  });
}

export function describeExpectedValue(goal: PaceInput, today: LocalDate): string {
  if (today < goal.startDate) {
    return t('goals.pace.startsOn', {date: formatGoalDate(goal.startDate, today)});
  }
  if (today === goal.startDate) {
    return t('goals.pace.startsToday');
  }
  const decimalCount = Number.isInteger(goal.targetValue) ? 1 : 2;
  const value = Number(getExpectedValue(goal, today).toFixed(decimalCount));
  return t('goals.pace.expected', {amount: formatGoalAmount(value)});
}

/** Returns "2 a week from here", or null for a goal that is done or past due. */
export function describeCatchUpRate(goal: PaceInput, today: LocalDate): string | null {
  const rate = getCatchUpRate(goal, today);
  return rate && t(`goals.pace.rates.${rate.period}`, {amount: formatGoalAmount(rate.amount)});
}
