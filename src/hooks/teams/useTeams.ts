import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Team} from '../../models/teams';
import {fetchTeams} from '../../services/api/teams';
import {useAccount} from '../account/useAccount';
import {useUserScope} from '../session/useUserScope';

export const TEAMS_QUERY_KEY = ['teams', 'coached'];

/** Returns a coach's teams. For any other role, the query has no data. */
export function useTeams(): UseQueryResult<Team[]> {
  const {apiClient} = useUserScope();
  return useQuery({
    queryKey: TEAMS_QUERY_KEY,
    queryFn: () => fetchTeams(apiClient),
    enabled: useAccount().role === 'coach',
  });
}
