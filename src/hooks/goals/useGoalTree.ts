import {useMemo} from 'react';
import {buildGoalTree, type GoalTree} from '../../domain/goalTree';
import {useRecordList} from '../records/useRecords';

/** The tree keeps its identity until a goal changes. */
export function useGoalTree(): GoalTree {
  const goals = useRecordList('goals');
  return useMemo(() => buildGoalTree(goals), [goals]);
}
