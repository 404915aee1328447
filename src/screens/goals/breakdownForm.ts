import {t} from 'i18next';
import {z} from 'zod';
import {createTextSchema} from '../../domain/fields';
import {formatGoalDate, type GoalInput, goalSchema} from '../../domain/goalFields';
import {formatGoalAmount} from '../../domain/goalProgress';
import {MAX_GOAL_TITLE_LENGTH} from '../../domain/limits';
import type {Goal} from '../../models/records';

const includedStepSchema = z.object({
  isIncluded: z.literal(true),
  child: goalSchema.extend({
    title: createTextSchema({maxLength: MAX_GOAL_TITLE_LENGTH, isOptional: true}),
  }),
});

// A step that is switched off keeps its typed values, unchecked.
const excludedStepSchema = z.object({isIncluded: z.literal(false), child: z.custom<GoalInput>()});

/** One step for each shorter horizon, longest first. */
export const breakdownSchema = z.object({
  steps: z.array(z.discriminatedUnion('isIncluded', [includedStepSchema, excludedStepSchema])),
});

export type BreakdownInput = z.input<typeof breakdownSchema>;
export type BreakdownFields = z.output<typeof breakdownSchema>;

/** Returns the typed title, or else one such as "37 sessions by Apr 15". */
export function getStepTitle(
  step: Pick<Goal, 'title' | 'targetValue' | 'unit' | 'startDate' | 'dueDate'>,
): string {
  const amount = formatGoalAmount(step.targetValue, step.unit);
  const date = formatGoalDate(step.dueDate, step.startDate);
  return step.title.trim() || t('goals.breakdown.defaultTitle', {amount, date});
}
