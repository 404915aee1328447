import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Account} from '../../models/account';
import {
  type AdultOnboarding,
  type AthleteOnboarding,
  onboardAdult,
  onboardAthlete,
} from '../../services/api/onboarding';
import {generateJournalSecret} from '../../services/journal/cipher';
import {useServices} from '../session/useServices';
import {useSessionStore} from '../session/useSessionStore';
import {useUserScope} from '../session/useUserScope';

export type AthleteDetails = Omit<AthleteOnboarding, 'timezone' | 'journalKeyId'>;

/** Creates the profile in the phone's time zone and registers the journal key with it. */
export function useOnboardAthlete(): UseMutationResult<Account, Error, AthleteDetails> {
  const {apiClient, connection, journalKeyStore} = useUserScope();
  const {clock} = useServices();
  const {saveAccount} = useSessionStore().getState();
  return useMutation({
    async mutationFn(details) {
      // The secret is stored before the server learns its id, and a retry reuses it.
      const {keys, addSecret} = journalKeyStore.getState();
      const key = Object.values(keys)[0] ?? (await addSecret(generateJournalSecret()));
      const timezone = clock.getTimeZone();
      return onboardAthlete(apiClient, {...details, timezone, journalKeyId: key.id});
    },
    async onSuccess(account) {
      await saveAccount(account);
      connection.requestSync();
    },
  });
}

export function useOnboardAdult(): UseMutationResult<Account, Error, AdultOnboarding> {
  const {apiClient} = useUserScope();
  const {saveAccount} = useSessionStore().getState();
  return useMutation({
    mutationFn: details => onboardAdult(apiClient, details),
    onSuccess: saveAccount,
  });
}
