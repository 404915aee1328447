import type {RecordChange} from '../../models/records';
import {useWriteRecords} from '../records/useWriteRecords';

/**
 * Returns a function that deletes a goal and keeps its children, with a null parent. A child's edit
 * on another phone outranks that change, and `buildGoalTree` then reads its parent as null.
 */
export function useDeleteGoal(): (goalId: string) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return goalId =>
    writeRecords(records => [
      {type: 'goals', id: goalId, data: null},
      ...records
        .list('goals')
        .filter(goal => goal.parentGoalId === goalId)
        .map(({id, ...child}): RecordChange => ({
          type: 'goals',
          id,
          data: {...child, parentGoalId: null},
          isDerived: true,
        })),
    ]);
}
