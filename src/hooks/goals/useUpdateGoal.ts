import {updateGoal} from '../../domain/goalProgress';
import type {GoalRecord} from '../../domain/goalTree';
import type {Goal} from '../../models/records';
import {useWriteRecords} from '../records/useWriteRecords';

/**
 * Returns a function that applies `changes` to the latest version of a goal. If another phone has
 * deleted the goal meanwhile, the edit restores it, as the later write.
 */
export function useUpdateGoal(): (goal: GoalRecord, changes: Partial<Goal>) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return ({id, ...goal}, changes) =>
    writeRecords(records => [
      {type: 'goals', id, data: updateGoal(records.get('goals', id) ?? goal, changes)},
    ]);
}
