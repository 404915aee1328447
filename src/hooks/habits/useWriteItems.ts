import {t} from 'i18next';
import {showToast} from '../../components/showToast';
import {findExceededLimit, type ItemChange, type ItemType} from '../../domain/items';
import {MAX_ITEM_COUNTS} from '../../domain/limits';
import type {RecordReader} from '../../models/records';
import {useWriteRecords} from '../records/useWriteRecords';

type WriteItems = (createChanges: (records: RecordReader) => ItemChange[]) => Promise<boolean>;

/** Works like `useWriteRecords`, and also resolves to false after reporting an exceeded limit. */
export function useWriteItems(type: ItemType): WriteItems {
  const writeRecords = useWriteRecords();
  return async createChanges => {
    let isWithinLimits = true;
    const isWritten = await writeRecords(records => {
      const changes = createChanges(records);
      const limit = findExceededLimit(records, type, changes);
      if (!limit) {
        return changes;
      }
      isWithinLimits = false;
      const message = t(`habits.limits.${limit}`, {maxCount: MAX_ITEM_COUNTS[type]});
      showToast({message, tone: 'error'});
      return [];
    });
    return isWritten && isWithinLimits;
  };
}
