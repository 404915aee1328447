import {useCallback} from 'react';
import type {RecordChange, RecordReader} from '../../models/records';
import {getCorrectedTime} from '../../sync/syncContext';
import {showStorageErrorToast} from '../errors/showErrorToast';
import {useUserScope} from '../session/useUserScope';

/**
 * Saves the changes that `createChanges` derives from the latest records, all or none, and queues
 * them for upload. Resolves to false after telling the user that storage failed; the caller then
 * keeps its draft.
 */
export type WriteRecords = (
  createChanges: (records: RecordReader) => RecordChange[],
) => Promise<boolean>;

export function useWriteRecords(): WriteRecords {
  const scope = useUserScope();
  return useCallback(
    async createChanges => {
      try {
        await scope.recordStore.getState().write(createChanges, getCorrectedTime(scope));
      } catch {
        showStorageErrorToast();
        return false;
      }
      scope.connection.requestSync();
      return true;
    },
    [scope],
  );
}
