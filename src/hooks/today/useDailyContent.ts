import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import {addDaysToDate} from '../../domain/calendar';
import {findContentDay, mergeContentDays} from '../../domain/content';
import type {DailyContent} from '../../models/content';
import {fetchDailyContent} from '../../services/api/content';
import {useToday} from '../clock/useClock';
import {useUserScope} from '../session/useUserScope';

const PREFETCHED_DAY_COUNT = 14;

/** Yields today's content, or the most recent cached day, or null when there is neither. */
export function useDailyContent(): UseQueryResult<DailyContent | null> {
  const {apiClient} = useUserScope();
  const today = useToday();
  const query = useQuery({
    // The key holds no date, so each fetch replaces the cache instead of adding to it.
    queryKey: ['content'],
    async queryFn({client, queryKey}) {
      const endDate = addDaysToDate(today, PREFETCHED_DAY_COUNT);
      const days = await fetchDailyContent(apiClient, {startDate: today, endDate});
      return mergeContentDays(client.getQueryData<DailyContent[]>(queryKey) ?? [], days, today);
    },
    select: days => findContentDay(days, today) ?? null,
  });

  const {refetch} = query;
  useEffect(() => {
    void refetch({cancelRefetch: false});
  }, [today, refetch]);
  return query;
}
