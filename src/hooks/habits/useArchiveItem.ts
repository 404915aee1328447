import {t} from 'i18next';
import {showToast} from '../../components/showToast';
import {createPatchChanges, type ItemType} from '../../domain/items';
import type {LocalDate} from '../../models/calendar';
import {useToday} from '../clock/useClock';
import {useWriteItems} from './useWriteItems';

/** Archives an item from today, which keeps its past, and offers Undo. */
export function useArchiveItem(type: ItemType): (id: string, name: string) => Promise<boolean> {
  const today = useToday();
  const writeItems = useWriteItems(type);

  function setArchivedOn(id: string, archivedOn: LocalDate | null): Promise<boolean> {
    return writeItems(records => createPatchChanges(records, type, id, {archivedOn}));
  }

  return async (id, name) => {
    const isArchived = await setArchivedOn(id, today);
    if (isArchived) {
      showToast({
        message: t('habits.deleted', {name}),
        action: {label: t('common.undo'), onPress: () => setArchivedOn(id, null)},
      });
    }
    return isArchived;
  };
}
