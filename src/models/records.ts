import type {Schemas} from './api';
import type {LocalDate} from './calendar';

export type Area = Schemas['Area'];
export type CheckIn = Schemas['CheckIn'];
export type RoutineSchedule = Schemas['RoutineSchedule'];
export type TrainingSchedule = Schemas['TrainingSchedule'];
export type RoutineItem = Schemas['RoutineItem'];
export type TrainingItem = Schemas['TrainingItem'];
export type RoutineLog = Schemas['RoutineLog'];
export type TrainingLog = Schemas['TrainingLog'];
export type FuelLog = Schemas['FuelLog'];
export type DayStatus = Schemas['DayStatus'];
export type AwayPeriod = Schemas['AwayPeriod'];
export type Badge = Schemas['Badge'];
export type Goal = Schemas['Goal'];
export type Course = Schemas['Course'];
export type GpaResult = Schemas['GpaResult'];
export type BreathingSession = Schemas['BreathingSession'];
export type JournalEntry = Schemas['JournalEntry'];

export const AREAS = [
  'physical',
  'mental',
  'spiritual',
  'emotional',
  'future',
] as const satisfies Area[];

/** The data that each record type holds. */
export interface RecordDataByType {
  routineItems: RoutineItem;
  trainingItems: TrainingItem;
  checkIns: CheckIn;
  dayStatuses: DayStatus;
  awayPeriods: AwayPeriod;
  fuelLogs: FuelLog;
  routineLogs: RoutineLog;
  trainingLogs: TrainingLog;
  badges: Badge;
  goals: Goal;
  courses: Course;
  gpaResults: GpaResult;
  breathingSessions: BreathingSession;
  journalEntries: JournalEntry;
}

export type RecordType = Schemas['RecordType'];
export type RecordData = RecordDataByType[RecordType];

/** Every record type, in sync order: items come before their logs, and the bulky journal last. */
export const RECORD_TYPES: readonly RecordType[] = [
  'routineItems',
  'trainingItems',
  'checkIns',
  'dayStatuses',
  'awayPeriods',
  'fuelLogs',
  'routineLogs',
  'trainingLogs',
  'badges',
  'goals',
  'courses',
  'gpaResults',
  'breathingSessions',
  'journalEntries',
];

/** The types whose id ends with the record's date. */
export const DATED_RECORD_TYPES: readonly RecordType[] = [
  'checkIns',
  'dayStatuses',
  'fuelLogs',
  'routineLogs',
  'trainingLogs',
];

/** Sets a record's data, or deletes the record when `data` is null. */
export type RecordChange = {
  [Type in RecordType]: {type: Type; id: string; data: RecordDataByType[Type] | null};
}[RecordType] & {
  /** Marks a side effect of another change. It loses to any edit of the record on another phone. */
  isDerived?: boolean;
};

/** A record's data together with its id. */
export type Identified<Data> = Data & {id: string};

/** Read access to an athlete's records. Deleted records are absent. */
export interface RecordReader {
  /** Looks a record up in constant time. */
  get<Type extends RecordType>(type: Type, id: string): RecordDataByType[Type] | undefined;
  /**
   * Lists a type's records in id order. The array keeps its identity until a record of that type
   * changes, and building it again takes linear time, so prefer `get` for per-day types.
   */
  list<Type extends RecordType>(type: Type): readonly Identified<RecordDataByType[Type]>[];
}

/** Returns the id of an item's routine or training log. Other per-day records use the date alone. */
export function getLogId(itemId: string, date: LocalDate): string {
  return `${itemId}:${date}`;
}
