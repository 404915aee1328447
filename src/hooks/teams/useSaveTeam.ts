import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {Team} from '../../models/teams';
import {createTeam, renameTeam} from '../../services/api/teams';
import {useUserScope} from '../session/useUserScope';
import {TEAMS_QUERY_KEY} from './useTeams';

/** Gives a name to the team `teamId`, or to a new team when it is undefined. */
export function useSaveTeam(teamId: string | undefined): UseMutationResult<Team, Error, string> {
  const {apiClient, queryClient} = useUserScope();
  return useMutation({
    mutationFn: name =>
      teamId ? renameTeam(apiClient, teamId, name) : createTeam(apiClient, name),
    onSuccess: () => queryClient.invalidateQueries({queryKey: TEAMS_QUERY_KEY}),
  });
}
