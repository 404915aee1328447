import {t} from 'i18next';
import {deriveJournalKey} from '../../services/journal/cipher';
import {parseRecoveryCode, RECOVERY_CODE_LENGTH} from '../../services/journal/recoveryCode';
import {useProfile} from '../account/useAccount';
import {useRecordList} from '../records/useRecords';
import {useUserScope} from '../session/useUserScope';
import {useHasFullHistory} from '../sync/useSyncStatus';
import {useRecoveryOffer} from './useRecoveryOffer';

type UnlockResult = {error: string} | {error?: undefined; isCurrentKey: boolean};

/** Returns a function that stores a typed code's secret, if it is one of this account's. */
export function useUnlockJournal(): (code: string) => Promise<UnlockResult> {
  const {journalKeyStore} = useUserScope();
  const {journalKeyId} = useProfile();
  const entries = useRecordList('journalEntries');
  const hasFullHistory = useHasFullHistory();
  const {acknowledgeKey} = useRecoveryOffer();

  return async code => {
    const parsed = parseRecoveryCode(code);
    if (parsed.error === 'wrongLength') {
      const lengths = {expected: RECOVERY_CODE_LENGTH, actual: parsed.length};
      return {error: t('journal.unlock.wrongLength', lengths)};
    }
    if (parsed.error) {
      return {error: t('journal.unlock.mistyped')};
    }

    const keyId = deriveJournalKey(parsed.secret).id;
    const isCurrentKey = keyId === journalKeyId;
    if (!isCurrentKey && !entries.some(entry => entry.keyId === keyId)) {
      return {
        error: t(hasFullHistory ? 'journal.unlock.otherJournal' : 'journal.unlock.noMatchYet'),
      };
    }
    try {
      await journalKeyStore.getState().addSecret(parsed.secret);
    } catch {
      return {error: t('journal.unlock.keystoreFailed')};
    }
    if (isCurrentKey) {
      acknowledgeKey(keyId);
    }
    return {isCurrentKey};
  };
}
