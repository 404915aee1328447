import {formatRecoveryCode} from '../../services/journal/recoveryCode';
import {useRecordList} from '../records/useRecords';
import {useJournalKeys} from './useJournalKeys';

interface RecoveryCodes {
  currentCode?: string;
  /** The codes of replaced keys that this phone holds and that still open an entry. */
  earlierCodes: string[];
  /** True when an entry names a key that this phone lacks. */
  hasLockedEntries: boolean;
}

export function useRecoveryCodes(): RecoveryCodes {
  const {keys, currentKey} = useJournalKeys();
  const usedKeyIds = new Set(useRecordList('journalEntries').map(entry => entry.keyId));
  return {
    currentCode: currentKey && formatRecoveryCode(currentKey.secret),
    earlierCodes: Object.values(keys)
      .filter(key => key !== currentKey && usedKeyIds.has(key.id))
      .map(key => formatRecoveryCode(key.secret)),
    hasLockedEntries: [...usedKeyIds].some(keyId => !keys[keyId]),
  };
}
