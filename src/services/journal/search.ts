import {foldText} from '../../domain/input';
import type {Identified, JournalEntry} from '../../models/records';
import {decryptEntry, type JournalKeys} from './entries';

type Entry = Identified<JournalEntry>;

/** Resolves to the entries that contain every word of `query`, or to null once `signal` aborts. */
export type SearchEntries = (
  entries: readonly Entry[],
  query: string,
  signal: AbortSignal,
) => Promise<Entry[] | null>;

/** The ciphertext, in characters, that is decrypted before the UI gets a turn. */
const MAX_BATCH_LENGTH = 12_000;

/** Removes differences of case, accents and typographic apostrophes. */
function normalizeText(text: string): string {
  return foldText(text).replace(/[\u2018\u2019]/g, "'");
}

function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Creates a search that decrypts each entry once and holds its text in memory only. */
export function createEntrySearch(keys: JournalKeys): SearchEntries {
  const textCache = new WeakMap<Entry, string>();

  return async (entries, query, signal) => {
    const words = normalizeText(query).trim().split(/\s+/);
    let batchLength = 0;
    for (const entry of entries.filter(candidate => !textCache.has(candidate))) {
      textCache.set(entry, normalizeText(decryptEntry(keys, entry).text ?? ''));
      batchLength += entry.ciphertext.length;
      if (batchLength >= MAX_BATCH_LENGTH) {
        batchLength = 0;
        await yieldToEventLoop();
      }
      if (signal.aborted) {
        return null;
      }
    }
    return entries.filter(entry => words.every(word => textCache.get(entry)?.includes(word)));
  };
}
