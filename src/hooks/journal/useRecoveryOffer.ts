import {useStoredValue} from '../preferences/useStoredValue';
import {useRecordList} from '../records/useRecords';
import {useJournalKeys} from './useJournalKeys';

interface RecoveryOffer {
  /** True from the first entry until the athlete has dealt with the current key's code. */
  isOffered: boolean;
  acknowledgeKey(keyId: string): void;
}

export function useRecoveryOffer(): RecoveryOffer {
  const {currentKey} = useJournalKeys();
  const hasEntries = useRecordList('journalEntries').length > 0;
  const [acknowledgedKeyId, acknowledgeKey] = useStoredValue<string>('acknowledgedJournalKeyId');
  return {
    isOffered: hasEntries && currentKey !== undefined && currentKey.id !== acknowledgedKeyId,
    acknowledgeKey,
  };
}
