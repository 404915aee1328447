import {useQuery, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import type {SignedInPhone} from '../../models/families';
import {fetchSignedInPhones, revokeOtherSession} from '../../services/api/auth';
import {useApiMutation} from '../session/useApiMutation';
import {useUserScope} from '../session/useUserScope';

export function useSignedInPhones(): UseQueryResult<SignedInPhone[]> {
  const {apiClient} = useUserScope();
  return useQuery({queryKey: ['account', 'phones'], queryFn: () => fetchSignedInPhones(apiClient)});
}

/** Takes the id of the phone's session. */
export function useSignOutPhone(): UseMutationResult<void, Error, string> {
  return useApiMutation({request: revokeOtherSession, topics: ['account']});
}
