import type {Account, AthleteProfile} from '../src/models/account';
import type {Entitlement, Plan} from '../src/models/billing';
import type {DailyContent} from '../src/models/content';
import type {
  CheckIn,
  Course,
  FuelLog,
  Goal,
  RoutineItem,
  TrainingItem,
} from '../src/models/records';

/** The instant at which app and browser tests start: Friday noon in New York. */
export const NOW = '2027-01-15T17:00:00.000Z';
export const TODAY = '2027-01-15';

const EVERY_DAY = {effectiveFrom: '2027-01-01', weekdays: [1, 2, 3, 4, 5, 6, 7]};

export function createProfile(overrides: Partial<AthleteProfile> = {}): AthleteProfile {
  return {
    birthYear: 2010,
    sport: 'Soccer',
    level: 'varsity',
    morningReminder: '07:00',
    nightReminder: '20:30',
    timezone: 'America/New_York',
    startDate: '2027-01-01',
    journalKeyId: null,
    isUnder13: false,
    ...overrides,
  };
}

export function createAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'jordan@example.com',
    role: 'athlete',
    displayName: 'Jordan R',
    createdAt: '2027-01-01T15:00:00.000Z',
    profile: createProfile(),
    alertEmailsEnabled: true,
    uploadsPaused: false,
    ...overrides,
  };
}

export const PLANS: Plan[] = [
  {id: 'monthly', period: 'month', priceCents: 799, currency: 'USD'},
  {id: 'annual', period: 'year', priceCents: 5999, currency: 'USD'},
];

/** By default, a trial with three days left. */
export function createEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    source: 'trial',
    active: true,
    expiresAt: '2027-01-18T17:00:00.000Z',
    clubName: null,
    planId: null,
    ...overrides,
  };
}

export function createCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    date: TODAY,
    physical: 3,
    mental: 3,
    spiritual: 3,
    emotional: 3,
    future: 3,
    notes: {},
    completedAt: NOW,
    ...overrides,
  };
}

export function createDailyContent(date = TODAY): DailyContent {
  return {
    date,
    theme: 'Effort',
    verse: `Verse of ${date}`,
    verseRef: 'Colossians 3:23',
    message: 'Do the small things well.',
    prayer: 'Help me give my best.',
    quote: 'Effort is a choice.',
    quoteAuthor: null,
    prompt: 'What took the most effort today?',
  };
}

export function createFuelLog(overrides: Partial<FuelLog> = {}): FuelLog {
  return {date: TODAY, waterCups: 0, meals: 0, sleepHours: 0, ...overrides};
}

export function createRoutineItem(overrides: Partial<RoutineItem> = {}): RoutineItem {
  return {
    slot: 'morning',
    title: 'Make my bed',
    order: 0,
    archivedOn: null,
    schedules: [EVERY_DAY],
    ...overrides,
  };
}

export function createTrainingItem(overrides: Partial<TrainingItem> = {}): TrainingItem {
  return {
    name: 'Push-ups',
    unit: 'reps',
    order: 0,
    archivedOn: null,
    schedules: [{...EVERY_DAY, dailyTarget: 50}],
    ...overrides,
  };
}

export function createGoal(overrides: Partial<Goal> = {}): Goal {
  return {
    horizon: 'd30',
    parentGoalId: null,
    title: 'Extra shooting sessions',
    why: '',
    area: 'physical',
    startDate: '2027-01-01',
    dueDate: '2027-01-31',
    targetValue: 10,
    currentValue: 0,
    unit: '',
    status: 'active',
    ...overrides,
  };
}

export function createCourse(overrides: Partial<Course> = {}): Course {
  return {name: 'Biology', grade: 'A', credits: 1, type: 'regular', order: 0, ...overrides};
}
