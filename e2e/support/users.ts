import {randomUUID} from 'node:crypto';
import type {AxiosInstance} from 'axios';
import {signInWithoutCode} from '../../dev/devApi';
import type {Account, Session} from '../../src/models/account';
import type {Schemas} from '../../src/models/api';
import type {RecordChange, RecordDataByType, RecordType} from '../../src/models/records';
import {createApiClient} from '../../src/services/api/client';
import {fetchRecordPage, putRecords} from '../../src/services/api/records';
import {deriveJournalKey, generateJournalSecret} from '../../src/services/journal/cipher';
import type {DevServer} from './devServer';

export interface TestUser {
  email: string;
  session: Session;
  /** A client that is signed in as this user. */
  client: AxiosInstance;
  journalSecret?: string;
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs in with a session of its own, as another phone would. A new email makes a new account. */
export async function signInUser(server: DevServer, email = createEmail()): Promise<TestUser> {
  const session = await signInWithoutCode(server.client, email);
  return {email, session, client: createApiClient({apiUrl: server.url, token: session.token})};
}

async function onboardUser(server: DevServer, path: string, details: object): Promise<TestUser> {
  const user = await signInUser(server);
  const account = (await user.client.post<Account>(path, details)).data;
  return {...user, session: {...user.session, account}};
}

/** Onboards an athlete at the server's current time, which starts the profile and the trial. */
export async function createAthlete(
  server: DevServer,
  overrides: Partial<Schemas['AthleteOnboarding']> = {},
): Promise<TestUser> {
  const journalSecret = generateJournalSecret();
  const user = await onboardUser(server, '/account/athlete', {
    displayName: 'Jordan R',
    birthYear: 2010,
    sport: 'Soccer',
    level: 'varsity',
    morningReminder: '07:00',
    nightReminder: '20:30',
    timezone: 'America/New_York',
    journalKeyId: deriveJournalKey(journalSecret).id,
    ...overrides,
  });
  return {...user, journalSecret};
}

export function createAdult(
  server: DevServer,
  overrides: Partial<Schemas['AdultOnboarding']> = {},
): Promise<TestUser> {
  return onboardUser(server, '/account/adult', {
    displayName: 'Dana R',
    role: 'parent',
    ...overrides,
  });
}

/** Stores records on the server with an old timestamp, so that any edit in the app outranks them. */
export async function seedRecords(user: TestUser, changes: RecordChange[]): Promise<void> {
  for (const {type, id, data} of changes) {
    const write = {id, data, mutationId: randomUUID(), updatedAt: Date.UTC(2020, 0)};
    const [result] = await putRecords(user.client, type, [write]);
    if (result?.error) {
      throw new Error(`The server rejected ${type} ${id}: ${JSON.stringify(result.error)}`);
    }
  }
}

/** Returns the data of the first page of the user's live records on the server. */
export async function fetchServerRecords<Type extends RecordType>(
  user: TestUser,
  type: Type,
): Promise<RecordDataByType[Type][]> {
  const {records} = await fetchRecordPage(user.client, type, {since: 0});
  return records.flatMap(({data}) => (data ? [data as RecordDataByType[Type]] : []));
}
