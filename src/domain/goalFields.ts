import i18next from 'i18next';
import {z} from 'zod';
import type {Level} from '../models/account';
import type {LocalDate} from '../models/calendar';
import {AREAS, type Goal} from '../models/records';
import {formatDate} from './dateFormats';
import {createDecimalSchema, createTextSchema} from './fields';
import {HORIZONS, isHorizonVisible} from './levels';
import {
  GOAL_TARGET_RANGE,
  GOAL_VALUE_RANGE,
  MAX_GOAL_TITLE_LENGTH,
  MAX_GOAL_UNIT_LENGTH,
  MAX_GOAL_WHY_LENGTH,
} from './limits';

/** `getDueDateError` checks the dates, because their rules involve other goals. */
export const goalSchema = z.object({
  horizon: z.enum(HORIZONS),
  parentGoalId: z.string().nullable(),
  title: createTextSchema({maxLength: MAX_GOAL_TITLE_LENGTH}),
  why: createTextSchema({maxLength: MAX_GOAL_WHY_LENGTH, isOptional: true}),
  area: z.enum(AREAS),
  startDate: z.string(),
  dueDate: z.string(),
  targetValue: createDecimalSchema(GOAL_TARGET_RANGE),
  currentValue: createDecimalSchema(GOAL_VALUE_RANGE),
  unit: createTextSchema({maxLength: MAX_GOAL_UNIT_LENGTH, isOptional: true}),
});

export type GoalInput = z.input<typeof goalSchema>;
export type GoalFields = z.output<typeof goalSchema>;

type RelatedGoal = Pick<Goal, 'title' | 'horizon' | 'dueDate'>;

interface GoalRelations {
  level: Level;
  parent?: RelatedGoal;
  children?: readonly RelatedGoal[];
}

/** Formats a date as "Apr 15", with the year unless `today` is in the same one. */
export function formatGoalDate(date: LocalDate, today?: LocalDate): string {
  const isThisYear = date.slice(0, 4) === today?.slice(0, 4);
  return formatDate(date, isThisYear ? 'short' : 'shortWithYear');
}

function describeConflict(
  conflict: 'afterParent' | 'beforeChild',
  {title, horizon, dueDate}: RelatedGoal,
  level: Level,
): string {
  const message = i18next.t(`goals.errors.${conflict}`, {title, date: formatGoalDate(dueDate)});
  return isHorizonVisible(level, horizon)
    ? message
    : `${message} ${i18next.t('goals.errors.hiddenGoal')}`;
}

/** A due date must follow the start date, not pass the parent's, and not precede any child's. */
export function getDueDateError(
  {startDate, dueDate}: Pick<Goal, 'startDate' | 'dueDate'>,
  {level, parent, children = []}: GoalRelations,
): string | undefined {
  if (dueDate <= startDate) {
    return i18next.t('goals.errors.notAfterStart');
  }
  if (parent && dueDate > parent.dueDate) {
    return describeConflict('afterParent', parent, level);
  }
  const [latestChild] = children
    .filter(child => child.dueDate > dueDate)
    .sort((first, second) => second.dueDate.localeCompare(first.dueDate));
  return latestChild && describeConflict('beforeChild', latestChild, level);
}
