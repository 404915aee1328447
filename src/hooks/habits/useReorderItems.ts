import {createReorderChanges, type ItemType} from '../../domain/items';
import {useServices} from '../session/useServices';
import {useWriteItems} from './useWriteItems';

export function useReorderItems(type: ItemType): (ids: string[]) => Promise<boolean> {
  const {haptics} = useServices();
  const writeItems = useWriteItems(type);
  return ids => {
    haptics.playTap();
    return writeItems(records => createReorderChanges(records, type, ids));
  };
}
