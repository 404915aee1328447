import {useEffect, useMemo, useState} from 'react';
import type {Identified, JournalEntry} from '../../models/records';
import {createEntrySearch} from '../../services/journal/search';
import {useRecordList} from '../records/useRecords';
import {useJournalKeys} from './useJournalKeys';

type Entry = Identified<JournalEntry>;

interface JournalEntries {
  /** Newest first and still encrypted. Null until a search has its first result. */
  entries: readonly Entry[] | null;
  totalCount: number;
}

function compareNewestFirst(first: Entry, second: Entry): number {
  const field = first.date === second.date ? 'createdAt' : 'date';
  return Number(first[field] < second[field]) - Number(first[field] > second[field]);
}

/** Lists the entries of `type` (null for all) that match `query`. Only a search decrypts. */
export function useJournalEntries(
  type: JournalEntry['type'] | null,
  query: string,
): JournalEntries {
  const {keys} = useJournalKeys();
  const allEntries = useRecordList('journalEntries');
  const entries = useMemo(
    () => allEntries.filter(entry => !type || entry.type === type).sort(compareNewestFirst),
    [allEntries, type],
  );
  const searchEntries = useMemo(() => createEntrySearch(keys), [keys]);
  const [matches, setMatches] = useState<Entry[] | null>(null);
  const hasQuery = query.trim() !== '';

  useEffect(() => {
    const controller = new AbortController();
    if (hasQuery) {
      void searchEntries(entries, query, controller.signal).then(result => {
        if (!controller.signal.aborted) {
          setMatches(result);
        }
      });
    } else {
      setMatches(null);
    }
    return () => controller.abort();
  }, [searchEntries, entries, query, hasQuery]);

  return {entries: hasQuery ? matches : entries, totalCount: allEntries.length};
}
