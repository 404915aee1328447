import {t} from 'i18next';
import {showToast} from '../../components/showToast';
import type {JournalEntry} from '../../models/records';
import {useStoredValue} from '../preferences/useStoredValue';
import {useWriteRecords} from '../records/useWriteRecords';
import {getDraftName} from './useJournalDraft';

/** Returns a function that deletes the entry and its draft, and offers to restore both. */
export function useDeleteEntry(id: string, entry: JournalEntry): () => Promise<boolean> {
  const writeRecords = useWriteRecords();
  const [storedDraft, setStoredDraft] = useStoredValue(getDraftName(id));

  async function restoreEntry(): Promise<void> {
    if (await writeRecords(() => [{type: 'journalEntries', id, data: entry}])) {
      setStoredDraft(storedDraft);
    }
  }

  return async () => {
    const isDeleted = await writeRecords(() => [{type: 'journalEntries', id, data: null}]);
    if (isDeleted) {
      setStoredDraft(undefined);
      showToast({
        message: t('journal.entry.deleted'),
        action: {label: t('common.undo'), onPress: restoreEntry},
      });
    }
    return isDeleted;
  };
}
