import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {RECORD_TYPES} from '../../models/records';
import {listQueuedRecords} from '../../store/recordTables';
import {queueRejectedRecords} from '../../sync/upload';
import {useUserScope} from '../session/useUserScope';

interface SyncStatus {
  /** Records that exist only on this phone so far, rejected ones included. */
  queuedCount: number;
  rejectedCount: number;
  /** From 0 to 1 while a new phone downloads the athlete's history, otherwise null. */
  downloadProgress: number | null;
  /** Syncs now, and offers rejected records to the server again. */
  retry(): Promise<void>;
}

export function useSyncStatus(): SyncStatus {
  const scope = useUserScope();
  const counts = useStore(
    scope.recordStore,
    useShallow(({tables}) => {
      const queue = RECORD_TYPES.flatMap(type => listQueuedRecords(tables, type));
      const rejected = queue.filter(entry => entry.record.isRejected);
      return {queuedCount: queue.length, rejectedCount: rejected.length};
    }),
  );
  return {
    ...counts,
    downloadProgress: useStore(scope.syncStore, state => state.downloadProgress),
    async retry() {
      await queueRejectedRecords(scope);
      await scope.connection.refresh();
    },
  };
}

/** Returns false until this phone has downloaded the athlete's whole history once. */
export function useHasFullHistory(): boolean {
  return useStore(useUserScope().syncStore, state => state.checkpoint.hasFullHistory);
}
