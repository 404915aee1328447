import {useState} from 'react';
import type {Identified, JournalEntry} from '../../models/records';
import {decryptEntry} from '../../services/journal/entries';
import {useUserScope} from '../session/useUserScope';
import {useJournalKeys} from './useJournalKeys';

/**
 * Returns a readable entry as it was on mount, so that an edit or deletion from another phone does
 * not change a form in progress.
 */
export function useOriginalEntry(
  id: string | undefined,
): (Identified<JournalEntry> & {text: string}) | undefined {
  const {recordStore} = useUserScope();
  const {keys} = useJournalKeys();
  const [original] = useState(() => {
    const entry = id && recordStore.getState().records.get('journalEntries', id);
    if (!entry) {
      return undefined;
    }
    const {text} = decryptEntry(keys, {...entry, id});
    return text === undefined ? undefined : {...entry, id, text};
  });
  return original;
}
