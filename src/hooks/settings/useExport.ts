import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {fetchServerData} from '../../services/api/serverData';
import {CSV_MIME_TYPE} from '../../services/csv';
import {decryptJournal, formatJsonExport, formatScoreCsv} from '../../services/export';
import {useAccount, useProfile} from '../account/useAccount';
import {useToday} from '../clock/useClock';
import {useJournalKeys} from '../journal/useJournalKeys';
import {useServices} from '../session/useServices';
import {useUserScope} from '../session/useUserScope';
import {useIsOnline} from '../sync/useIsOnline';
import {useHasFullHistory} from '../sync/useSyncStatus';

/** What a shared file lacks. */
interface ExportGaps {
  unreadableEntryCount: number;
  lacksServerData: boolean;
}

export function useShareJsonExport(): UseMutationResult<
  ExportGaps,
  Error,
  {includesJournal: boolean}
> {
  const {clock, sharing} = useServices();
  const {apiClient, recordStore} = useUserScope();
  const {keys} = useJournalKeys();
  const account = useAccount();
  const today = useToday();
  const isOnline = useIsOnline();
  const hasFullHistory = useHasFullHistory();

  return useMutation({
    async mutationFn({includesJournal}) {
      const serverData = isOnline ? await fetchServerData(apiClient).catch(() => null) : null;
      const {records} = recordStore.getState();
      const journal = includesJournal ? decryptJournal(records, keys) : null;
      await sharing.shareFile({
        fileName: `fivefold-${today}.json`,
        mimeType: 'application/json',
        content: formatJsonExport({
          exportedAt: clock.getNow(),
          hasFullHistory,
          account,
          records,
          journal,
          serverData,
        }),
      });
      return {
        unreadableEntryCount: journal?.filter(entry => entry.text === null).length ?? 0,
        lacksServerData: serverData === null,
      };
    },
  });
}

export function useShareScoreCsv(): UseMutationResult<void, Error, void> {
  const {sharing} = useServices();
  const {recordStore} = useUserScope();
  const {startDate} = useProfile();
  const today = useToday();

  return useMutation({
    mutationFn: () =>
      sharing.shareFile({
        fileName: `fivefold-scores-${today}.csv`,
        mimeType: CSV_MIME_TYPE,
        content: formatScoreCsv(recordStore.getState().records, {startDate, today}),
      }),
  });
}
