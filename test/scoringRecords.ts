import {ALL_WEEKDAYS} from '../src/domain/calendar';
import type {LocalDate} from '../src/models/calendar';
import {
  getLogId,
  type AwayPeriod,
  type CheckIn,
  type DayStatus,
  type FuelLog,
  type RecordReader,
  type RoutineItem,
  type RoutineSchedule,
  type TrainingItem,
} from '../src/models/records';
import {createRecordReader} from './createRecordReader';

type ItemDates = 'schedules' | 'archivedOn';

/** The records that affect scores and streaks, in the short form of contracts/vectors. */
export interface ScoringRecords {
  /** The five ratings of each date, in the order of `AREAS`. */
  checkIns?: Record<LocalDate, number[]>;
  routineItems?: (Pick<RoutineItem, ItemDates> & {doneDates: LocalDate[]})[];
  trainingItems?: (Pick<TrainingItem, ItemDates> & {amounts: Record<LocalDate, number>})[];
  fuelLogs?: Record<LocalDate, Omit<FuelLog, 'date'>>;
  dayStatuses?: Record<LocalDate, DayStatus['status']>;
  awayPeriods?: AwayPeriod[];
}

export function createSchedule(
  effectiveFrom: LocalDate,
  weekdays: readonly number[] = ALL_WEEKDAYS,
): RoutineSchedule {
  return {effectiveFrom, weekdays: [...weekdays]};
}

function createCheckIn(date: LocalDate, ratings: number[]): CheckIn {
  const [physical = 1, mental = 1, spiritual = 1, emotional = 1, future = 1] = ratings;
  const completedAt = `${date}T12:00:00Z`;
  return {date, physical, mental, spiritual, emotional, future, notes: {}, completedAt};
}

function mapValues<Input, Output>(
  values: Record<string, Input> | Input[] | undefined,
  transform: (value: Input, key: string) => Output,
): Record<string, Output> {
  const entries = Object.entries(values ?? {});
  return Object.fromEntries(entries.map(([key, value]) => [key, transform(value, key)]));
}

function indexLogs<Log extends {itemId: string; date: LocalDate}>(
  logs: Log[],
): Record<string, Log> {
  return Object.fromEntries(logs.map(log => [getLogId(log.itemId, log.date), log]));
}

/** Expands `records` into full records. An item's id is its index. */
export function createScoringReader(records: ScoringRecords): RecordReader {
  const {routineItems = [], trainingItems = []} = records;
  return createRecordReader({
    checkIns: mapValues(records.checkIns, (ratings, date) => createCheckIn(date, ratings)),
    routineItems: mapValues(routineItems, ({schedules, archivedOn}) => ({
      slot: 'morning',
      title: 'Stretch',
      order: 0,
      schedules,
      archivedOn,
    })),
    routineLogs: indexLogs(
      routineItems.flatMap((item, index) =>
        item.doneDates.map(date => ({itemId: String(index), date, done: true})),
      ),
    ),
    trainingItems: mapValues(trainingItems, ({schedules, archivedOn}) => ({
      name: 'Push-ups',
      unit: 'reps',
      order: 0,
      schedules,
      archivedOn,
    })),
    trainingLogs: indexLogs(
      trainingItems.flatMap((item, index) =>
        Object.entries(item.amounts).map(([date, amount]) => ({
          itemId: String(index),
          date,
          amount,
        })),
      ),
    ),
    fuelLogs: mapValues(records.fuelLogs, (log, date) => ({...log, date})),
    dayStatuses: mapValues(records.dayStatuses, (status, date) => ({status, date})),
    awayPeriods: mapValues(records.awayPeriods, period => period),
  });
}
