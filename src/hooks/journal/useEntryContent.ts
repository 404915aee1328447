import {useMemo} from 'react';
import type {Identified} from '../../models/records';
import {decryptEntry, type EncryptedText, type EntryContent} from '../../services/journal/entries';
import {useJournalKeys} from './useJournalKeys';

export function useEntryContent({id, keyId, ciphertext}: Identified<EncryptedText>): EntryContent {
  const {keys} = useJournalKeys();
  return useMemo(() => decryptEntry(keys, {id, keyId, ciphertext}), [keys, id, keyId, ciphertext]);
}
