import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import type {Note} from '../../models/links';
import {fetchAthleteNotes} from '../../services/api/notes';
import {useUserScope} from '../session/useUserScope';

/** Returns the notes to an athlete that this adult may read, newest first. */
export function useAthleteNotes(athleteId: string): UseInfiniteQueryResult<Note[]> {
  const {apiClient} = useUserScope();
  return useInfiniteQuery({
    queryKey: ['notes', 'athlete', athleteId],
    queryFn: ({pageParam}) => fetchAthleteNotes(apiClient, athleteId, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select: ({pages}) => pages.flatMap(page => page.notes),
  });
}
