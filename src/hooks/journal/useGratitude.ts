import {useMemo} from 'react';
import type {LocalDate} from '../../models/calendar';
import type {Identified, JournalEntry} from '../../models/records';
import {useRecordList} from '../records/useRecords';

/** Lists the gratitude entries of `date`, oldest first, whether or not this phone can read them. */
export function useGratitudeEntries(date: LocalDate): Identified<JournalEntry>[] {
  const entries = useRecordList('journalEntries');
  return useMemo(
    () => entries.filter(entry => entry.date === date && entry.type === 'gratitude'),
    [entries, date],
  );
}

export function useHasGratitude(date: LocalDate): boolean {
  return useGratitudeEntries(date).length > 0;
}
