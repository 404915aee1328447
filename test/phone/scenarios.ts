import {addDaysToDate, listDatesEndingOn} from '../../src/domain/calendar';
import type {Account, AthleteProfile} from '../../src/models/account';
import type {Schemas} from '../../src/models/api';
import type {RecordChange} from '../../src/models/records';
import type {RootStack} from '../../src/navigation/RootStack';
import {deriveJournalKey, generateJournalSecret} from '../../src/services/journal/cipher';
import {createRecordId} from '../../src/services/recordId';
import {
  createAdultAccount,
  createAdultRoutes,
  createRosterAthlete,
  createTeam,
} from '../adultFactories';
import {createCheckInRecords} from '../checkInRecords';
import {
  createAccount,
  createCourse,
  createDailyContent,
  createEntitlement,
  createFuelLog,
  createGoal,
  createProfile,
  NOW,
  PLANS,
  TODAY,
} from '../factories';
import type {FakeRoutes} from '../fakeApi';
import {createSyncRoutes} from '../fakeSyncRoutes';
import {createFamily} from '../familyFactories';
import {createRoutineRecords, createTrainingRecords} from '../habitRecords';
import {createEntryChange} from '../journalEntries';
import type {RenderAppOptions} from '../renderApp';

const JOURNAL_SECRET = generateJournalSecret();
const JOURNAL_ENTRY = createEntryChange(JOURNAL_SECRET, 'José passed to me for the winner.');

export const YESTERDAY = addDaysToDate(TODAY, -1);
export const ENTRY_ID = JOURNAL_ENTRY.id;
export const GOAL_ID = createRecordId();
export const GPA_RESULT_ID = createRecordId();
export const ATHLETE_ID = createRecordId();
export const TEAM_ID = createRecordId();

const PAST_DATES = listDatesEndingOn(YESTERDAY, 9);

const RECORDS: RecordChange[] = [
  ...createCheckInRecords(PAST_DATES),
  ...createRoutineRecords({slot: 'morning'}, PAST_DATES),
  ...createRoutineRecords({slot: 'morning', title: 'Stretch', order: 1}),
  ...createRoutineRecords({slot: 'night', title: 'Pack my bag'}),
  ...createTrainingRecords({}, {[YESTERDAY]: 50, [TODAY]: 20}),
  JOURNAL_ENTRY,
  {type: 'fuelLogs', id: TODAY, data: createFuelLog({waterCups: 3, meals: 2, sleepHours: 8})},
  {
    type: 'awayPeriods',
    id: createRecordId(),
    data: {startDate: '2027-01-02', endDate: '2027-01-03'},
  },
  {type: 'goals', id: GOAL_ID, data: createGoal({currentValue: 4})},
  {type: 'courses', id: createRecordId(), data: createCourse()},
  {
    type: 'gpaResults',
    id: GPA_RESULT_ID,
    data: {termName: 'Fall', courses: [createCourse()], savedAt: NOW},
  },
];

const NOTE: Schemas['NoteDetails'] = {
  id: createRecordId(),
  athleteId: ATHLETE_ID,
  fromAdultId: createRecordId(),
  fromName: 'Dana R',
  fromRole: 'parent',
  body: 'Proud of your week.',
  sentAt: NOW,
  readAt: null,
  visibleToParents: false,
};

const LINK: Schemas['LinkDetails'] = {
  id: createRecordId(),
  athleteId: ATHLETE_ID,
  athleteName: 'Jordan R',
  adultId: NOTE.fromAdultId,
  adultName: NOTE.fromName,
  adultRole: NOTE.fromRole,
  createdAt: NOW,
  muted: false,
  notesVisibleToParents: false,
};

const PHONE: Schemas['SignedInPhone'] = {
  id: createRecordId(),
  deviceName: 'iPhone',
  signedInAt: NOW,
  isCurrent: false,
};

function createAccountRoutes(account: Account): FakeRoutes {
  return {
    'GET /account': () => account,
    'GET /entitlements': () => createEntitlement(),
    'GET /entitlements/plans': () => ({plans: PLANS}),
    'GET /notices': () => ({notices: []}),
    'GET /auth/sessions': () => ({phones: [PHONE]}),
  };
}

function createAthleteScenario(level: AthleteProfile['level']): RenderAppOptions {
  const profile = createProfile({level, journalKeyId: deriveJournalKey(JOURNAL_SECRET).id});
  const account = createAccount({profile});
  const routes: FakeRoutes = {
    ...createAccountRoutes(account),
    ...createSyncRoutes(),
    'GET /content': () => ({days: [createDailyContent()]}),
    'GET /invites': () => ({invites: []}),
    'GET /links': () => ({links: [LINK]}),
    'GET /memberships': () => ({memberships: []}),
    'GET /notes': () => ({notes: [NOTE], nextCursor: null, unreadCount: 1}),
    [`POST /notes/${NOTE.id}/read`]: () => ({...NOTE, readAt: NOW}),
  };
  return {account, routes, records: RECORDS, journalSecret: JOURNAL_SECRET};
}

function createAdultScenario(role: 'parent' | 'coach'): RenderAppOptions {
  const account = createAdultAccount(role);
  const athlete = createRosterAthlete({athleteId: ATHLETE_ID, teamIds: [TEAM_ID]});
  const athletes = [athlete, createRosterAthlete({displayName: 'Leo R'}, {checkedInToday: false})];
  const family = createFamily(athlete, {
    isUnder13: true,
    birthYear: 2018,
    account: {email: null, phones: [PHONE]},
    adults: [
      {linkId: LINK.id, displayName: 'Sam R', role: 'parent', notesStopped: false, canRemove: true},
    ],
  });
  const routes: FakeRoutes = {
    ...createAdultRoutes(account, athletes, [createTeam({id: TEAM_ID, memberCount: 1})]),
    ...createAccountRoutes(account),
    'GET /children': () => ({children: [family]}),
    [`POST /children/${ATHLETE_ID}/sign-in-code`]: () => ({code: 'ABCD2345', expiresAt: NOW}),
    [`GET /athletes/${ATHLETE_ID}/family`]: () => family,
    [`GET /athletes/${ATHLETE_ID}/notes`]: () => ({notes: [NOTE], nextCursor: null}),
  };
  return {account, routes};
}

function createOnboardingScenario(): RenderAppOptions {
  const account = createAccount({role: null, profile: null});
  return {account, routes: createAccountRoutes(account)};
}

export type GroupName = keyof (typeof RootStack)['config']['groups'];

/** For each group of the root stack, the users as whom its screens are rendered. */
export const SCENARIOS: Record<GroupName, Record<string, RenderAppOptions>> = {
  SignedOut: {'a visitor': {account: null, routes: {}}},
  Onboarding: {'a new user': createOnboardingScenario()},
  Athlete: {
    'a Varsity athlete': createAthleteScenario('varsity'),
    'a Rookie': createAthleteScenario('rookie'),
  },
  Adult: {'a parent': createAdultScenario('parent'), 'a coach': createAdultScenario('coach')},
  Coach: {'a coach': createAdultScenario('coach')},
  Onboarded: {
    'an athlete': createAthleteScenario('varsity'),
    'a parent': createAdultScenario('parent'),
  },
};
