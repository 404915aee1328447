import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {AgeCorrection} from '../../models/families';
import {correctAge, giveConsent, updateCoachNotes} from '../../services/api/families';
import {redeemInvite} from '../../services/api/links';
import {useApiMutation} from '../session/useApiMutation';
import {useUserScope} from '../session/useUserScope';

/** A parent consents while redeeming the invite `code`, or for an athlete who is already linked. */
export type ConsentTarget = {code: string} | {athleteId: string};

export function useGiveConsent(target: ConsentTarget): UseMutationResult<void, Error, void> {
  const {apiClient, queryClient} = useUserScope();
  return useMutation({
    async mutationFn() {
      if ('code' in target) {
        await redeemInvite(apiClient, {code: target.code, consent: true});
      } else {
        await giveConsent(apiClient, target.athleteId);
      }
    },
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export function useCorrectAge(athleteId: string): UseMutationResult<void, Error, AgeCorrection> {
  return useApiMutation({
    request: (client, correction) => correctAge(client, athleteId, correction),
    topics: ['links', 'reports'],
  });
}

/** Takes true to stop the notes of the coach of `linkId`, and false to allow them. */
export function useStopCoachNotes(
  athleteId: string,
  linkId: string,
): UseMutationResult<void, Error, boolean> {
  return useApiMutation({
    request: (client, stopped) => updateCoachNotes(client, athleteId, linkId, {stopped}),
    topics: ['links'],
  });
}
