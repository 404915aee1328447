import {resolveEditedId} from '../../domain/items';
import {createRoutineChange, type RoutineDraft} from '../../domain/routines';
import {createRecordId} from '../../services/recordId';
import {useToday} from '../clock/useClock';
import {useWriteItems} from '../habits/useWriteItems';

/** Updates the item `id` from today on, or adds an item when `id` is omitted. */
export function useSaveRoutineItem(): (draft: RoutineDraft, id?: string) => Promise<boolean> {
  const today = useToday();
  const writeItems = useWriteItems('routineItems');
  return (draft, id = createRecordId()) =>
    writeItems(records => {
      const editedId = resolveEditedId(records, 'routineItems', id, createRecordId());
      return [createRoutineChange(records, editedId, draft, today)];
    });
}
