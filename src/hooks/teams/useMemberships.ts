import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Membership, TeamPreview} from '../../models/teams';
import {
  createJoinRequest,
  deleteJoinRequest,
  fetchMemberships,
  previewTeam,
  removeTeamMember,
} from '../../services/api/teams';
import {useAccount} from '../account/useAccount';
import {useApiMutation} from '../session/useApiMutation';
import {useUserScope} from '../session/useUserScope';

/** Returns the athlete's teams. One with a `requestId` awaits the coach's approval. */
export function useMemberships(): UseQueryResult<Membership[]> {
  const {apiClient} = useUserScope();
  return useQuery({queryKey: ['teams', 'memberships'], queryFn: () => fetchMemberships(apiClient)});
}

export function usePreviewTeam(): UseMutationResult<TeamPreview, Error, string> {
  const {apiClient} = useUserScope();
  return useMutation({mutationFn: code => previewTeam(apiClient, code)});
}

export function useRequestToJoin(): UseMutationResult<Membership, Error, string> {
  const {apiClient, queryClient} = useUserScope();
  return useMutation({
    mutationFn: code => createJoinRequest(apiClient, code),
    onSuccess: () => queryClient.invalidateQueries({queryKey: ['teams']}),
  });
}

/** Withdraws a pending request, or ends an approved membership. */
export function useLeaveTeam(): UseMutationResult<void, Error, Membership> {
  const athleteId = useAccount().id;
  return useApiMutation({
    request: (client, {requestId, teamId}) =>
      requestId
        ? deleteJoinRequest(client, requestId)
        : removeTeamMember(client, teamId, athleteId),
    topics: ['teams', 'links'],
  });
}
