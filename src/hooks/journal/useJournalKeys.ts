import {useStore} from 'zustand';
import type {JournalKey} from '../../services/journal/cipher';
import type {JournalKeys} from '../../services/journal/entries';
import {useProfile} from '../account/useAccount';
import {useUserScope} from '../session/useUserScope';

/** Why this phone cannot write to the journal. */
export type LockReason = 'missingKey' | 'keystoreUnreadable' | 'notSetUp';

type JournalAccess = {keys: JournalKeys} & (
  | {currentKey: JournalKey; lockReason?: undefined}
  | {currentKey?: undefined; lockReason: LockReason}
);

/** Returns the phone's keys, and either the account's current key or the reason that it is absent. */
export function useJournalKeys(): JournalAccess {
  const {journalKeyId} = useProfile();
  const {keys, isKeystoreReadable} = useStore(useUserScope().journalKeyStore);
  const currentKey = journalKeyId ? keys[journalKeyId] : undefined;
  if (currentKey) {
    return {keys, currentKey};
  }
  if (!isKeystoreReadable) {
    return {keys, lockReason: 'keystoreUnreadable'};
  }
  return {keys, lockReason: journalKeyId ? 'missingKey' : 'notSetUp'};
}

export function useReloadJournalKeys(): () => Promise<void> {
  return useUserScope().journalKeyStore.getState().load;
}
