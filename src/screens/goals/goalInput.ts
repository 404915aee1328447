import type {GoalInput} from '../../domain/goalFields';
import {proposeDueDate, proposeTarget} from '../../domain/goalProposals';
import type {GoalRecord} from '../../domain/goalTree';
import type {LocalDate} from '../../models/calendar';
import type {Goal} from '../../models/records';

/** Returns the form values of a new goal, with what `parent` lets the app propose. */
export function proposeGoalInput(
  horizon: Goal['horizon'],
  startDate: LocalDate,
  parent?: GoalRecord,
): GoalInput {
  const dueDate = proposeDueDate(horizon, startDate, parent);
  return {
    horizon,
    parentGoalId: parent?.id ?? null,
    title: '',
    why: '',
    area: parent?.area ?? 'physical',
    startDate,
    dueDate,
    targetValue: parent ? String(proposeTarget(parent, startDate, dueDate)) : '',
    currentValue: '0',
    unit: parent?.unit ?? '',
  };
}

export function toGoalInput(goal: Goal): GoalInput {
  return {...goal, targetValue: String(goal.targetValue), currentValue: String(goal.currentValue)};
}
