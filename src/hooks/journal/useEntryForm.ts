import {useState} from 'react';
import {createTextSchema} from '../../domain/fields';
import {MAX_JOURNAL_TEXT_LENGTH} from '../../domain/limits';
import type {LocalDate} from '../../models/calendar';
import type {JournalEntry} from '../../models/records';
import type {JournalKey} from '../../services/journal/cipher';
import {encryptEntry} from '../../services/journal/entries';
import {createRecordId} from '../../services/recordId';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';
import {useJournalDraft} from './useJournalDraft';

const textSchema = createTextSchema({maxLength: MAX_JOURNAL_TEXT_LENGTH});

export interface EntryFormOptions {
  currentKey: JournalKey;
  draftId: string;
  type: JournalEntry['type'];
  date: LocalDate;
  /** The entry to edit. Without it, saving creates an entry. */
  original?: {id: string; text: string; createdAt: string};
}

interface EntryForm {
  text: string;
  date: LocalDate;
  error?: string;
  hasDraft: boolean;
  setText(text: string): void;
  discardDraft(): void;
  /** Resolves to false, and keeps the draft, when the text is invalid or storage fails. */
  save(): Promise<boolean>;
}

export function useEntryForm(options: EntryFormOptions): EntryForm {
  const {currentKey, draftId, type, original} = options;
  const {clock, haptics} = useServices();
  const writeRecords = useWriteRecords();
  const [draft, setDraft] = useJournalDraft(draftId, currentKey);
  const [error, setError] = useState<string>();
  // The id exists before saving, so that a double tap writes one entry twice and not two entries.
  const [newId, setNewId] = useState(createRecordId);
  const originalText = original?.text ?? '';
  const {text, date} = draft ?? {text: originalText, date: options.date};

  function setText(newText: string): void {
    setError(undefined);
    setDraft(newText === originalText ? undefined : {text: newText, date});
  }

  async function save(): Promise<boolean> {
    const result = textSchema.safeParse(text);
    if (!result.success) {
      setError(result.error.issues[0]?.message);
      return false;
    }
    const id = original?.id ?? newId;
    const createdAt = original?.createdAt ?? clock.getNow().toISOString();
    const data = {type, date, createdAt, ...encryptEntry(currentKey, id, result.data)};
    const isSaved = await writeRecords(() => [{type: 'journalEntries', id, data}]);
    if (isSaved) {
      haptics.playSuccess();
      setDraft(undefined);
      setNewId(createRecordId());
    }
    return isSaved;
  }

  return {
    text,
    date,
    error,
    hasDraft: draft !== undefined,
    setText,
    discardDraft: () => setText(originalText),
    save,
  };
}
