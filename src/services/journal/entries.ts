import type {Identified, JournalEntry} from '../../models/records';
import {decryptText, encryptText, type JournalKey} from './cipher';

/** The keys that a phone holds, by key id. */
export type JournalKeys = Record<string, JournalKey>;
export type EncryptedText = Pick<JournalEntry, 'keyId' | 'ciphertext'>;

export type EntryContent =
  {status: 'readable'; text: string} | {status: 'missingKey' | 'damaged'; text?: undefined};

export function encryptEntry(key: JournalKey, id: string, text: string): EncryptedText {
  return {keyId: key.id, ciphertext: encryptText(key, id, text)};
}

/** Never throws, so that one undecryptable entry hides no other. */
export function decryptEntry(keys: JournalKeys, entry: Identified<EncryptedText>): EntryContent {
  const key = keys[entry.keyId];
  if (!key) {
    return {status: 'missingKey'};
  }
  try {
    return {status: 'readable', text: decryptText(key, entry.id, entry.ciphertext)};
  } catch {
    return {status: 'damaged'};
  }
}
