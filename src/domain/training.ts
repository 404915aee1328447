import type {LocalDate} from '../models/calendar';
import type {RecordReader, TrainingItem} from '../models/records';
import {createPatchChanges, getNextOrder, type ItemChange} from './items';
import {applyScheduleChange} from './schedule';

export type TrainingUnit = TrainingItem['unit'];
export const TRAINING_UNITS = ['reps', 'minutes', 'count'] as const satisfies TrainingUnit[];

const QUICK_ADD_AMOUNTS = [10_000, 5000, 1000, 500, 100, 50, 25, 10, 5, 2];
const MIN_QUICK_ADD_COUNT = 3;

export interface TrainingDraft {
  name: string;
  unit: TrainingUnit;
  dailyTarget: number;
  weekdays: number[];
}

/** Returns the largest round amount that fits three times into `dailyTarget`, and at least 1. */
export function getQuickAddAmount(dailyTarget: number): number {
  return QUICK_ADD_AMOUNTS.find(amount => amount * MIN_QUICK_ADD_COUNT <= dailyTarget) ?? 1;
}

/**
 * Creates or updates the item `id` from `today` on. Logs have no unit of their own, so a new unit
 * archives the item and continues it as `replacementId`: past reps are never shown as minutes.
 */
export function createTrainingChanges(
  reader: RecordReader,
  {id, replacementId}: {id: string; replacementId: string},
  {name, unit, dailyTarget, weekdays}: TrainingDraft,
  today: LocalDate,
): ItemChange[] {
  const item = reader.get('trainingItems', id);
  const schedule = {effectiveFrom: today, weekdays, dailyTarget};
  const order = item?.order ?? getNextOrder(reader, 'trainingItems');
  const newItem = {name, unit, order, archivedOn: null, schedules: [schedule]};

  if (!item) {
    return [{type: 'trainingItems', id, data: newItem}];
  }
  if (item.unit !== unit) {
    return [
      ...createPatchChanges(reader, 'trainingItems', id, {archivedOn: today}),
      {type: 'trainingItems', id: replacementId, data: newItem},
    ];
  }
  const schedules = applyScheduleChange(item.schedules, schedule);
  return [{type: 'trainingItems', id, data: {...item, name, schedules}}];
}
