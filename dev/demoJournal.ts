import {subDays} from 'date-fns/subDays';
import {v4, v7} from 'uuid';
import {getLocalDate} from '../src/domain/calendar';
import type {Account, AthleteProfile, Session} from '../src/models/account';
import type {JournalEntry} from '../src/models/records';
import {createApiClient} from '../src/services/api/client';
import {replaceJournalKey} from '../src/services/api/journal';
import {fetchSyncState, putRecords, type RecordWrite} from '../src/services/api/records';
import {deriveJournalKey} from '../src/services/journal/cipher';
import {encryptEntry} from '../src/services/journal/entries';

/** Shared by every demo athlete, so that any dev login can read the sample entries. */
export const DEMO_JOURNAL_SECRET = 'f1fef01d5eed4a11b0a7c0ffee123456';
const DEMO_KEY = deriveJournalKey(DEMO_JOURNAL_SECRET);

const SAMPLE_ENTRIES: {ageInDays: number; type: JournalEntry['type']; text: string}[] = [
  {
    ageInDays: 1,
    type: 'download',
    text: 'Rough first half at practice. I kept rushing and got in my own head about it. Took one slow breath at the water break and the rest was much better.\n\nTomorrow: look up before the ball gets to me.',
  },
  {
    ageInDays: 1,
    type: 'gratitude',
    text: 'Dad drove me to the early session and brought pancakes.',
  },
  {ageInDays: 2, type: 'gratitude', text: 'My ankle finally feels normal again.'},
  {
    ageInDays: 4,
    type: 'download',
    text: 'We lost by one and I can’t stop replaying my miss. But I asked for the ball at the end, and last year I would have hidden.',
  },
  {ageInDays: 6, type: 'gratitude', text: 'Everyone singing on the bus home.'},
];

function createSampleWrites(profile: AthleteProfile, serverTime: number): RecordWrite[] {
  return SAMPLE_ENTRIES.map(({ageInDays, type, text}) => {
    const createdAt = subDays(serverTime, ageInDays);
    const id = v7({msecs: createdAt.getTime()});
    const data = {
      type,
      date: getLocalDate(createdAt, profile.timezone),
      createdAt: createdAt.toISOString(),
      ...encryptEntry(DEMO_KEY, id, text),
    };
    return {id, mutationId: v4(), updatedAt: createdAt.getTime(), data};
  }).filter(({data}) => data.date >= profile.startDate);
}

/**
 * Gives an athlete who has no journal the demo key and sample entries, which the server cannot seed
 * because it never encrypts. Returns the account as it then is.
 */
export async function ensureDemoJournal(
  apiUrl: string,
  {token, account}: Session,
): Promise<Account> {
  if (!account.profile || account.profile.journalKeyId) {
    return account;
  }
  const client = createApiClient({apiUrl, token});
  const writes = createSampleWrites(account.profile, (await fetchSyncState(client)).serverTime);
  if (writes.length > 0 && !account.uploadsPaused) {
    await putRecords(client, 'journalEntries', writes);
  }
  return replaceJournalKey(client, {keyId: DEMO_KEY.id, previousKeyId: null});
}
