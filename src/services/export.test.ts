import {createRecordReader, type RecordsById} from '../../test/createRecordReader';
import {createAccount, createCheckIn, createGoal, NOW, TODAY} from '../../test/factories';
import {type JournalEntry, RECORD_TYPES} from '../models/records';
import {decryptJournal, formatJsonExport, formatScoreCsv} from './export';
import {deriveJournalKey, encryptText, type JournalKey} from './journal/cipher';

const key = deriveJournalKey('01'.repeat(16));
const lostKey = deriveJournalKey('02'.repeat(16));

function createEntry(id: string, entryKey: JournalKey): JournalEntry {
  const ciphertext = encryptText(entryKey, id, 'Proud of today');
  return {type: 'download', date: TODAY, keyId: entryKey.id, ciphertext, createdAt: NOW};
}

function exportJson(records: RecordsById) {
  return formatJsonExport({
    exportedAt: new Date(NOW),
    account: createAccount(),
    records: createRecordReader(records),
    hasFullHistory: true,
    journal: null,
    serverData: null,
  });
}

it('exports a list for every record type but the journal', () => {
  const content = JSON.parse(exportJson({goals: {'goal-1': createGoal()}}));
  expect(RECORD_TYPES.filter(type => !Array.isArray(content[type]))).toEqual(['journalEntries']);
  expect(content.goals).toEqual([{id: 'goal-1', ...createGoal()}]);
});

it('leaves journal entries out unless they are asked for', () => {
  expect(exportJson({journalEntries: {first: createEntry('first', key)}})).toBe(exportJson({}));
});

it('decrypts the entries whose key the phone holds, and marks the others', () => {
  const records = createRecordReader({
    journalEntries: {first: createEntry('first', key), second: createEntry('second', lostKey)},
  });
  const journal = decryptJournal(records, {[key.id]: key});
  expect(journal.map(entry => entry.text)).toEqual(['Proud of today', null]);
});

it('writes one score row for each day since onboarding', () => {
  const records = createRecordReader({
    checkIns: {'2027-01-13': createCheckIn({date: '2027-01-13', physical: 5})},
    dayStatuses: {'2027-01-13': {date: '2027-01-13', status: 'game'}},
  });
  const csv = formatScoreCsv(records, {startDate: '2027-01-13', today: TODAY});
  expect(csv.split('\r\n').slice(1)).toEqual([
    '2027-01-13,scored,42.5,30,0,12.5,0,5,3,3,3,3,game',
    '2027-01-14,missed,0,0,0,0,0,,,,,,',
    '2027-01-15,none,,,,,,,,,,,',
  ]);
});
