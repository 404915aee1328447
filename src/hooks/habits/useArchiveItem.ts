import {t} from 'i18next';
import {showToast} from '../../components/showToast';
import {createPatchChanges, getItemName, type ItemOfType, type ItemType} from '../../domain/items';
import type {LocalDate} from '../../models/calendar';
import {useToday} from '../clock/useClock';
import {useWriteItems} from './useWriteItems';

/** Archives an item from today, which keeps its past, and offers Undo. */
export function useArchiveItem(type: ItemType): (item: ItemOfType<ItemType>) => Promise<boolean> {
  const today = useToday();
  const writeItems = useWriteItems(type);

  function setArchivedOn(id: string, archivedOn: LocalDate | null): Promise<boolean> {
    return writeItems(records => createPatchChanges(records, type, id, {archivedOn}));
  }

  return async item => {
    if (item.archivedOn) {
      // Another phone archived it. A later date would change the scores of the days between.
      return true;
    }
    const isArchived = await setArchivedOn(item.id, today);
    if (isArchived) {
      showToast({
        message: t('habits.deleted', {name: getItemName(item)}),
        action: {label: t('common.undo'), onPress: () => setArchivedOn(item.id, null)},
      });
    }
    return isArchived;
  };
}
