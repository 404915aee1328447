import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {t} from 'i18next';
import type {Account} from '../../models/account';
import {replaceJournalKey} from '../../services/api/journal';
import {generateJournalSecret} from '../../services/journal/cipher';
import {useProfile} from '../account/useAccount';
import {showErrorToast} from '../errors/showErrorToast';
import {useSessionStore} from '../session/useSessionStore';
import {useUserScope} from '../session/useUserScope';

/** Registers a new key for the account. Existing entries and keys stay as they are. */
export function useStartJournal(): UseMutationResult<Account, Error, void> {
  const {apiClient, journalKeyStore, connection} = useUserScope();
  const {saveAccount} = useSessionStore().getState();
  const previousKeyId = useProfile().journalKeyId;
  return useMutation({
    async mutationFn() {
      // The secret is stored first, so the server never names a key that no phone holds.
      const key = await journalKeyStore.getState().addSecret(generateJournalSecret());
      return replaceJournalKey(apiClient, {keyId: key.id, previousKeyId});
    },
    onSuccess: saveAccount,
    onError(error) {
      void connection.refresh();
      showErrorToast(error, {journal_key_conflict: t('journal.restart.conflict')});
    },
  });
}
