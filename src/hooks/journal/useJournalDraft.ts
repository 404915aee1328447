import {useState} from 'react';
import type {LocalDate} from '../../models/calendar';
import type {JournalKey} from '../../services/journal/cipher';
import {decryptEntry, type EncryptedText, encryptEntry} from '../../services/journal/entries';
import {useStoredValue} from '../preferences/useStoredValue';
import {useJournalKeys} from './useJournalKeys';

export interface JournalDraft {
  text: string;
  /** The date on which the draft was started. It stays the same after midnight. */
  date: LocalDate;
}

type StoredDraft = EncryptedText & {date: LocalDate};
type SetDraft = (draft: JournalDraft | undefined) => void;

export function getDraftName(draftId: string): string {
  return `journalDrafts/${draftId}`;
}

export function useHasJournalDraft(draftId: string): boolean {
  return useStoredValue(getDraftName(draftId))[0] !== undefined;
}

/**
 * Works like `useState` for a draft that survives a restart, encrypted under `key`. `draftId` must
 * stay the same for the component's lifetime.
 */
export function useJournalDraft(
  draftId: string,
  key: JournalKey,
): [JournalDraft | undefined, SetDraft] {
  const name = getDraftName(draftId);
  const {keys} = useJournalKeys();
  const [storedDraft, setStoredDraft] = useStoredValue<StoredDraft>(name);
  const [draft, setDraft] = useState(() => {
    const text = storedDraft && decryptEntry(keys, {...storedDraft, id: name}).text;
    return storedDraft && text ? {text, date: storedDraft.date} : undefined;
  });

  return [
    draft,
    newDraft => {
      setDraft(newDraft);
      setStoredDraft(newDraft && {date: newDraft.date, ...encryptEntry(key, name, newDraft.text)});
    },
  ];
}
