import type {LocalDate} from './calendar';

export const AREAS = ['physical', 'mental', 'spiritual', 'emotional', 'future'] as const;
export type Area = (typeof AREAS)[number];

export interface CheckIn extends Record<Area, number> {
  date: LocalDate;
  notes: Partial<Record<Area, string | null>>;
  completedAt: string;
}
export interface RoutineSchedule {
  effectiveFrom: LocalDate;
  weekdays: number[];
}
export interface TrainingSchedule extends RoutineSchedule {
  dailyTarget: number;
}
export interface RoutineItem {
  slot: 'morning' | 'night';
  title: string;
  order: number;
  archivedOn: LocalDate | null;
  schedules: RoutineSchedule[];
}
export interface TrainingItem {
  name: string;
  unit: 'reps' | 'minutes' | 'count';
  order: number;
  archivedOn: LocalDate | null;
  schedules: TrainingSchedule[];
}
export interface RoutineLog {
  itemId: string;
  date: LocalDate;
  done: boolean;
}
export interface TrainingLog {
  itemId: string;
  date: LocalDate;
  amount: number;
}
export interface FuelLog {
  date: LocalDate;
  waterCups: number;
  meals: number;
  sleepHours: number;
}
export interface DayStatus {
  date: LocalDate;
  status: 'rest' | 'game' | 'travel' | 'sick' | 'injured';
}
export interface AwayPeriod {
  startDate: LocalDate;
  endDate: LocalDate;
}
export interface Badge {
  kind: string;
  earnedAt: string;
}
export interface Goal {
  horizon: 'year' | 'q90' | 'd30' | 'week';
  parentGoalId: string | null;
  title: string;
  why: string;
  area: Area;
  startDate: LocalDate;
  dueDate: LocalDate;
  targetValue: number;
  currentValue: number;
  unit: string;
  status: 'active' | 'done' | 'dropped';
}
export interface Course {
  name: string;
  grade: 'A+' | 'A' | 'A-' | 'B+' | 'B' | 'B-' | 'C+' | 'C' | 'C-' | 'D+' | 'D' | 'D-' | 'F';
  credits: number;
  type: 'regular' | 'honors' | 'ap' | 'ib' | 'dual';
  order: number;
}
export interface GpaResult {
  termName: string;
  courses: Course[];
  savedAt: string;
}
export interface BreathingSession {
  minutes: number;
  completedAt: string;
}
export interface JournalEntry {
  type: 'gratitude' | 'download';
  date: LocalDate;
  keyId: string;
  ciphertext: string;
  createdAt: string;
}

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

export type RecordType = keyof RecordDataByType;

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
