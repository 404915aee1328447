import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {AthleteDetail} from '../../models/reports';
import {hasErrorCode} from '../../services/api/client';
import {fetchAthleteDetail} from '../../services/api/reports';
import {useUserScope} from '../session/useUserScope';
import {ROSTER_QUERY_KEY} from './useRoster';

export function useAthleteDetail(athleteId: string): UseQueryResult<AthleteDetail> {
  const {apiClient, queryClient} = useUserScope();
  return useQuery({
    queryKey: ['reports', 'athlete', athleteId],
    async queryFn() {
      try {
        return await fetchAthleteDetail(apiClient, athleteId);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          // The link has ended. The roster decides which athletes are shown and cached.
          void queryClient.invalidateQueries({queryKey: ROSTER_QUERY_KEY});
        }
        throw error;
      }
    },
  });
}
