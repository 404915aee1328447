import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import type {Note} from '../../models/links';
import {fetchReceivedNotes} from '../../services/api/notes';
import {useUserScope} from '../session/useUserScope';
import {useOpenedNoteIds} from './useReadReceipts';

export interface ReceivedNote extends Note {
  /** False as soon as the note is opened on this phone, even before the server knows. */
  isUnread: boolean;
}

interface ReceivedNotes {
  /** The loaded pages, newest first. */
  notes: ReceivedNote[];
  /** Includes notes on pages that are not loaded. */
  unreadCount: number;
}

export function useReceivedNotes(): UseInfiniteQueryResult<ReceivedNotes> {
  const {apiClient} = useUserScope();
  const openedIds = useOpenedNoteIds();
  return useInfiniteQuery({
    queryKey: ['notes', 'received'],
    queryFn: ({pageParam}) => fetchReceivedNotes(apiClient, {cursor: pageParam}),
    initialPageParam: null as number | null,
    getNextPageParam: page => page.nextCursor,
    select({pages}) {
      const notes = pages
        .flatMap(page => page.notes)
        .map(note => ({...note, isUnread: !note.readAt && !openedIds.includes(note.id)}));
      const unreportedCount = notes.filter(note => !note.readAt && !note.isUnread).length;
      return {notes, unreadCount: (pages[0]?.unreadCount ?? 0) - unreportedCount};
    },
  });
}
