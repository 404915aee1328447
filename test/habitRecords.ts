import {v7 as createUuid} from 'uuid';
import type {LocalDate} from '../src/models/calendar';
import {
  getLogId,
  type RecordChange,
  type RoutineItem,
  type TrainingItem,
} from '../src/models/records';
import {createRoutineItem, createTrainingItem} from './factories';

/** Creates a routine item, and a tick on each of `doneDates`. */
export function createRoutineRecords(
  overrides: Partial<RoutineItem> = {},
  doneDates: LocalDate[] = [],
): RecordChange[] {
  const itemId = createUuid();
  return [
    {type: 'routineItems', id: itemId, data: createRoutineItem(overrides)},
    ...doneDates.map<RecordChange>(date => ({
      type: 'routineLogs',
      id: getLogId(itemId, date),
      data: {itemId, date, done: true},
    })),
  ];
}

/** Creates a training item, and a log for each date of `amountsByDate`. */
export function createTrainingRecords(
  overrides: Partial<TrainingItem> = {},
  amountsByDate: Record<LocalDate, number> = {},
): RecordChange[] {
  const itemId = createUuid();
  return [
    {type: 'trainingItems', id: itemId, data: createTrainingItem(overrides)},
    ...Object.entries(amountsByDate).map<RecordChange>(([date, amount]) => ({
      type: 'trainingLogs',
      id: getLogId(itemId, date),
      data: {itemId, date, amount},
    })),
  ];
}
