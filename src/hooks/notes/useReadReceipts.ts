import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {hasErrorCode} from '../../services/api/client';
import {markNoteRead} from '../../services/api/notes';
import {useStoredValue} from '../preferences/useStoredValue';
import {useUserScope} from '../session/useUserScope';
import {useIsOnline} from '../sync/useIsOnline';

const STORED_NAME = 'openedNoteIds';
const NO_IDS: string[] = [];

/** Returns the notes that were opened on this phone and not yet reported to the server. */
export function useOpenedNoteIds(): string[] {
  return useStoredValue<string[]>(STORED_NAME)[0] ?? NO_IDS;
}

/** Returns a function that queues a note's read receipt on the phone. */
export function useQueueReadReceipt(): (noteId: string) => void {
  const [openedIds = NO_IDS, setOpenedIds] = useStoredValue<string[]>(STORED_NAME);
  return noteId => setOpenedIds([...openedIds, noteId]);
}

/** Sends the queued read receipts while the phone is online. Mount it once. */
export function useSendReadReceipts(): void {
  const {apiClient, queryClient, valueStore} = useUserScope();
  const isOnline = useIsOnline();
  const [openedIds = NO_IDS, setOpenedIds] = useStoredValue<string[]>(STORED_NAME);
  const {mutate: sendReceipt} = useMutation({
    async mutationFn(noteId: string) {
      try {
        await markNoteRead(apiClient, noteId);
      } catch (error) {
        // A note is deleted with its sender's account, and then needs no receipt.
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
      }
    },
    async onSuccess(_result, noteId) {
      // Refetching first keeps the note from showing as unread in between.
      await queryClient.invalidateQueries({queryKey: ['notes']});
      const latestIds = (valueStore.getState().values[STORED_NAME] ?? NO_IDS) as string[];
      setOpenedIds(latestIds.filter(id => id !== noteId));
    },
  });

  useEffect(() => {
    if (isOnline) {
      openedIds.forEach(noteId => sendReceipt(noteId));
    }
  }, [isOnline, openedIds, sendReceipt]);
}
