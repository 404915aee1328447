import {addDaysToDate} from '../src/domain/calendar';
import type {JournalEntry} from '../src/models/records';
import {deriveJournalKey} from '../src/services/journal/cipher';
import {encryptEntry} from '../src/services/journal/entries';
import {createRecordId} from '../src/services/recordId';
import {NOW, TODAY} from './factories';

export interface EntryChange {
  type: 'journalEntries';
  id: string;
  data: JournalEntry;
}

export function createEntryChange(
  secret: string,
  text: string,
  overrides: Partial<JournalEntry> = {},
): EntryChange {
  const id = createRecordId();
  const encrypted = encryptEntry(deriveJournalKey(secret), id, text);
  const data = {type: 'download' as const, date: TODAY, createdAt: NOW, ...encrypted, ...overrides};
  return {type: 'journalEntries', id, data};
}

/** Creates one entry a day, back from today, with the texts "Entry 0.", "Entry 1." and so on. */
export function createDailyEntries(secret: string, entryCount: number): EntryChange[] {
  return Array.from({length: entryCount}, (_, index) =>
    createEntryChange(secret, `Entry ${index}.`, {date: addDaysToDate(TODAY, -index)}),
  );
}
