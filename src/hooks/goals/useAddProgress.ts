import {addProgress} from '../../domain/goalProgress';
import type {RecordChange} from '../../models/records';
import {useWriteRecords} from '../records/useWriteRecords';

/** Returns a function that adds `amount` to each goal in one write. A negative amount undoes it. */
export function useAddProgress(): (goalIds: string[], amount: number) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return (goalIds, amount) =>
    writeRecords(records =>
      goalIds.flatMap((id): RecordChange[] => {
        const goal = records.get('goals', id);
        return goal ? [{type: 'goals', id, data: addProgress(goal, amount)}] : [];
      }),
    );
}
