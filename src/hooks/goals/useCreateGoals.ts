import type {GoalFields} from '../../domain/goalFields';
import {getGoalStatus} from '../../domain/goalProgress';
import type {Goal, Identified} from '../../models/records';
import {useWriteRecords} from '../records/useWriteRecords';

/** Returns a function that saves new goals, all or none, and resolves to whether it did. */
export function useCreateGoals(): (goals: Identified<GoalFields>[]) => Promise<boolean> {
  const writeRecords = useWriteRecords();
  return goals =>
    writeRecords(() =>
      goals.map(({id, ...fields}) => {
        const goal: Goal = {...fields, status: 'active'};
        return {type: 'goals', id, data: {...goal, status: getGoalStatus(goal)}};
      }),
    );
}
