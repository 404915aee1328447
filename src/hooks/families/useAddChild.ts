import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Family} from '../../models/families';
import {createChild} from '../../services/api/families';
import type {AthleteDetails} from '../onboarding/useOnboarding';
import {useServices} from '../session/useServices';
import {useUserScope} from '../session/useUserScope';
import {getFamilyQueryKey} from './useFamily';

/** Creates the child's account in this phone's time zone. Call it only after the parent consents. */
export function useAddChild(): UseMutationResult<Family, Error, AthleteDetails> {
  const {apiClient, queryClient} = useUserScope();
  const {clock} = useServices();
  return useMutation({
    mutationFn: details =>
      createChild(apiClient, {...details, timezone: clock.getTimeZone(), consent: true}),
    onSuccess(family) {
      void queryClient.invalidateQueries();
      queryClient.setQueryData(getFamilyQueryKey(family.athleteId), family);
    },
  });
}
