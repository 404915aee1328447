import {v4 as createUuid} from 'uuid';
import {getScoresByDate} from '../src/domain/roster';
import type {Account} from '../src/models/account';
import type {AthleteDetail, RosterAthlete} from '../src/models/reports';
import type {Team} from '../src/models/teams';
import {createAccount, createEntitlement, NOW, TODAY} from './factories';
import type {FakeRoutes} from './fakeApi';
import {createFamily} from './familyFactories';

export function createAdultAccount(role: 'parent' | 'coach'): Account {
  return createAccount({role, displayName: 'Dana R', profile: null});
}

export function createRosterAthlete(
  overrides: Partial<RosterAthlete> = {},
  summary: Partial<RosterAthlete['summary']> = {},
): RosterAthlete {
  return {
    athleteId: createUuid(),
    linkId: createUuid(),
    displayName: 'Jordan R',
    sport: 'Soccer',
    level: 'varsity',
    muted: false,
    uploadsPaused: false,
    teamIds: [],
    alert: null,
    summary: {
      today: TODAY,
      weeklyScore: 84,
      currentStreak: 8,
      bestStreak: 21,
      checkedInToday: true,
      dayStatus: null,
      awayUntil: null,
      recentScores: Array(14).fill(84),
      ...summary,
    },
    ...overrides,
  };
}

export function createAthleteDetail(
  athlete: RosterAthlete,
  overrides: Partial<AthleteDetail> = {},
): AthleteDetail {
  return {
    ...athlete,
    days: Array.from(getScoresByDate(athlete), ([date, score]) => ({
      date,
      score,
      state: 'scored',
      status: null,
    })),
    badges: [],
    alerts: athlete.alert ? [athlete.alert] : [],
    prompt: 'What was the hardest rep today?',
    lastSyncedAt: NOW,
    notesVisibleToParents: false,
    notesStopped: false,
    ...overrides,
  };
}

export function createTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: createUuid(),
    name: 'Varsity',
    joinCode: 'HAWKS234',
    memberCount: 0,
    requests: [],
    ...overrides,
  };
}

/** Answers every request that an adult's home and athlete details make on their own. */
export function createAdultRoutes(
  account: Account,
  athletes: RosterAthlete[] = [],
  teams: Team[] = [],
): FakeRoutes {
  const routes: FakeRoutes = {
    'GET /account': () => account,
    'GET /entitlements': () => createEntitlement(),
    'GET /athletes': () => ({athletes}),
    'GET /children': () => ({children: []}),
    'GET /teams': () => ({teams}),
    'GET /notices': () => ({notices: []}),
    'PUT /device': () => null,
  };
  for (const athlete of athletes) {
    routes[`GET /athletes/${athlete.athleteId}`] = () => createAthleteDetail(athlete);
    routes[`GET /athletes/${athlete.athleteId}/notes`] = () => ({notes: [], nextCursor: null});
    routes[`GET /athletes/${athlete.athleteId}/family`] = () => createFamily(athlete);
  }
  return routes;
}
