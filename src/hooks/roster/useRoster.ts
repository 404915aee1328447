import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {RosterAthlete} from '../../models/reports';
import {fetchRoster} from '../../services/api/reports';
import {useUserScope} from '../session/useUserScope';

export const ROSTER_QUERY_KEY = ['reports', 'roster'];

/** Returns the linked athletes, those who need attention first. */
export function useRoster(): UseQueryResult<RosterAthlete[]> {
  const {apiClient} = useUserScope();
  return useQuery({
    queryKey: ROSTER_QUERY_KEY,
    queryFn: async () => (await fetchRoster(apiClient)).athletes,
  });
}
