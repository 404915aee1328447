import {createGoal, TODAY} from '../../test/factories';
import type {Level} from '../models/account';
import type {Goal} from '../models/records';
import {
  buildGoalTree,
  type GoalRecord,
  listCurrentRows,
  listDescendantRows,
  listHorizons,
  listParentCandidates,
  listPastGoals,
  listWeekGoals,
} from './goalTree';

function createRecord(id: string, overrides: Partial<Goal>): GoalRecord {
  return {...createGoal(overrides), id};
}

const year = createRecord('year', {horizon: 'year'});
const quarter = createRecord('quarter', {horizon: 'q90', parentGoalId: 'year'});
const month = createRecord('month', {horizon: 'd30', parentGoalId: 'quarter'});
const week = createRecord('week', {horizon: 'week', parentGoalId: 'month'});

function listOutline(goals: GoalRecord[], level: Level = 'varsity') {
  return listCurrentRows(buildGoalTree(goals), level, TODAY).map(
    ({goal, depth}) => `${depth} ${goal.id}`,
  );
}

function listIds(goals: GoalRecord[]) {
  return goals.map(goal => goal.id);
}

describe('buildGoalTree', () => {
  it('reads a missing parent as null', () => {
    expect(buildGoalTree([month]).get('month')?.parentGoalId).toBeNull();
  });

  it('breaks a cycle at the goal with the longer horizon', () => {
    expect(listOutline([{...year, parentGoalId: 'quarter'}, quarter])).toEqual([
      '0 year',
      '1 quarter',
    ]);
  });
});

describe('listCurrentRows', () => {
  it('nests each goal under its parent', () => {
    expect(listOutline([week, month, quarter, year])).toEqual([
      '0 year',
      '1 quarter',
      '2 month',
      '3 week',
    ]);
  });

  it('lets a 30-day goal sit directly under a year goal', () => {
    expect(listOutline([year, {...month, parentGoalId: 'year'}])).toEqual(['0 year', '1 month']);
  });

  it('shows the children of a hidden 90-day goal under the year goal for Rookie', () => {
    expect(listOutline([year, quarter, month, week], 'rookie')).toEqual([
      '0 year',
      '1 month',
      '2 week',
    ]);
  });

  it('shows the children of a hidden standalone goal at the top level', () => {
    expect(listOutline([quarter, month], 'rookie')).toEqual(['0 month']);
  });

  it.each(['done', 'dropped'] as const)('keeps the children of a %s goal', status => {
    expect(listOutline([year, {...quarter, status}, month])).toEqual(['0 year', '1 month']);
  });

  it('lists past-due goals after the others', () => {
    const pastDue = {...week, id: 'pastDue', dueDate: '2027-01-14'};
    expect(listOutline([pastDue, week])).toEqual(['0 week', '0 pastDue']);
  });

  it.each([
    ['2026-12-16', 1],
    ['2026-12-15', 0],
  ])('lists an unfinished weekly goal due %s %d times', (dueDate, expectedCount) => {
    expect(listOutline([{...week, startDate: '2026-12-08', dueDate}])).toHaveLength(expectedCount);
  });
});

describe('listPastGoals', () => {
  it('lists finished, dropped and long past-due weekly goals, latest first', () => {
    const tree = buildGoalTree([
      year,
      {...week, startDate: '2026-11-01', dueDate: '2026-11-08'},
      {...month, status: 'dropped', dueDate: '2027-01-20'},
      {...quarter, currentValue: 10},
    ]);
    expect(listIds(listPastGoals(tree, 'varsity', TODAY))).toEqual(['quarter', 'month', 'week']);
  });

  it('hides 90-day goals from Rookie', () => {
    const tree = buildGoalTree([{...quarter, status: 'done'}]);
    expect(listPastGoals(tree, 'rookie', TODAY)).toEqual([]);
  });
});

it('lists finished goals among the descendants of a goal', () => {
  const tree = buildGoalTree([year, quarter, {...month, status: 'done'}, week]);
  const rows = listDescendantRows(tree, 'quarter', 'varsity', TODAY);
  expect(rows.map(row => row.goal.id)).toEqual(['month', 'week']);
});

it('offers Rookie no 90-day horizon under a year goal', () => {
  expect(listHorizons('rookie', year)).toEqual(['d30', 'week']);
});

it('offers as parents only active goals with a longer horizon and days left', () => {
  const tree = buildGoalTree([
    year,
    quarter,
    month,
    {...year, id: 'dropped', status: 'dropped'},
    {...year, id: 'dueToday', dueDate: TODAY},
  ]);
  expect(listIds(listParentCandidates(tree, 'd30', 'varsity', TODAY))).toEqual(['quarter', 'year']);
});

it('lists as this week’s goals those whose dates include today', () => {
  const tree = buildGoalTree([
    month,
    {...week, dueDate: TODAY},
    {...week, id: 'earlier', dueDate: '2027-01-14'},
    {...week, id: 'later', startDate: '2027-01-16'},
    {...week, id: 'dropped', status: 'dropped'},
  ]);
  expect(listIds(listWeekGoals(tree, TODAY))).toEqual(['week']);
});
