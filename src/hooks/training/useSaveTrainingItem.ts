import {resolveEditedId} from '../../domain/items';
import {createTrainingChanges, type TrainingDraft} from '../../domain/training';
import {createRecordId} from '../../services/recordId';
import {useToday} from '../clock/useClock';
import {useWriteItems} from '../habits/useWriteItems';

/** Updates the item `id` from today on, or adds an item when `id` is omitted. */
export function useSaveTrainingItem(): (draft: TrainingDraft, id?: string) => Promise<boolean> {
  const today = useToday();
  const writeItems = useWriteItems('trainingItems');
  return (draft, id = createRecordId()) =>
    writeItems(records => {
      const replacementId = createRecordId();
      const editedId = resolveEditedId(records, 'trainingItems', id, replacementId);
      return createTrainingChanges(records, {id: editedId, replacementId}, draft, today);
    });
}
