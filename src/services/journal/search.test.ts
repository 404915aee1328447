import {
  createDailyEntries,
  createEntryChange,
  type EntryChange,
} from '../../../test/journalEntries';
import * as cipher from './cipher';
import {createEntrySearch} from './search';

const SECRET = cipher.generateJournalSecret();
const KEY = cipher.deriveJournalKey(SECRET);
const KEYS = {[KEY.id]: KEY};
const {signal} = new AbortController();

function toEntries(changes: EntryChange[]) {
  return changes.map(({id, data}) => ({...data, id}));
}

afterEach(() => jest.restoreAllMocks());

it('matches all words in any order, whatever their case, accents and apostrophes', async () => {
  const entries = toEntries([
    createEntryChange(SECRET, 'José said I can’t quit'),
    createEntryChange(SECRET, 'José scored'),
  ]);

  expect(await createEntrySearch(KEYS)(entries, " CAN'T jose ", signal)).toEqual([entries[0]]);
});

it('finds an entry that follows an undecryptable one', async () => {
  const entries = toEntries([
    createEntryChange(SECRET, 'goal', {ciphertext: 'AAAA'}),
    createEntryChange(SECRET, 'goal'),
  ]);

  expect(await createEntrySearch(KEYS)(entries, 'goal', signal)).toEqual([entries[1]]);
});

it('decrypts nothing again for a second query', async () => {
  const entries = toEntries(createDailyEntries(SECRET, 3));
  const searchEntries = createEntrySearch(KEYS);
  await searchEntries(entries, 'ent', signal);
  const decryptText = jest.spyOn(cipher, 'decryptText');

  expect(await searchEntries(entries, 'entry 2', signal)).toEqual([entries[2]]);
  expect(decryptText).not.toHaveBeenCalled();
});

it('yields to the event loop early in a large journal, and stops there when aborted', async () => {
  const entries = toEntries(createDailyEntries(SECRET, 3000));
  const decryptText = jest.spyOn(cipher, 'decryptText');
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);

  expect(await createEntrySearch(KEYS)(entries, 'entry', controller.signal)).toBeNull();
  expect(decryptText.mock.calls.length).toBeGreaterThan(0);
  expect(decryptText.mock.calls.length).toBeLessThan(200);
});
