import type {Level} from '../models/account';
import type {LocalDate} from '../models/calendar';
import type {Goal, Identified} from '../models/records';
import {countDaysBetween} from './calendar';
import {getGoalStatus} from './goalProgress';
import {HORIZONS, isHorizonVisible} from './levels';

export type GoalRecord = Identified<Goal>;

/** Goals by id. Every `parentGoalId` is null or names a goal of the tree with a longer horizon. */
export type GoalTree = ReadonlyMap<string, GoalRecord>;

export interface GoalRow {
  goal: GoalRecord;
  /** The number of listed goals that it is nested in. */
  depth: number;
}

/** Days after its due date for which an unfinished weekly goal stays among the current goals. */
const WEEK_GOAL_RETENTION_DAYS = 30;

function compareHorizons(first: Goal['horizon'], second: Goal['horizon']): number {
  return HORIZONS.indexOf(first) - HORIZONS.indexOf(second);
}

/**
 * Reads a missing parent as null, because a phone that is offline can still add a child to a goal
 * that another phone has deleted. Requiring a longer horizon of a parent rules out cycles.
 */
export function buildGoalTree(goals: readonly GoalRecord[]): GoalTree {
  const horizonsById = new Map(goals.map(goal => [goal.id, goal.horizon]));
  return new Map(
    goals.map(goal => {
      const parentHorizon = goal.parentGoalId && horizonsById.get(goal.parentGoalId);
      const hasParent = parentHorizon && compareHorizons(parentHorizon, goal.horizon) < 0;
      return [goal.id, hasParent ? goal : {...goal, parentGoalId: null}];
    }),
  );
}

export function findGoal(
  tree: GoalTree,
  goalId: string | null | undefined,
): GoalRecord | undefined {
  return goalId ? tree.get(goalId) : undefined;
}

/** Lists the parent first. */
export function listAncestors(tree: GoalTree, goal: Goal): GoalRecord[] {
  const parent = findGoal(tree, goal.parentGoalId);
  return parent ? [parent, ...listAncestors(tree, parent)] : [];
}

export function listChildren(tree: GoalTree, goalId: string): GoalRecord[] {
  return [...tree.values()].filter(goal => goal.parentGoalId === goalId);
}

/** Returns the nearest ancestor that `level` does not hide. */
export function findVisibleParent(
  tree: GoalTree,
  goal: Goal,
  level: Level,
): GoalRecord | undefined {
  return listAncestors(tree, goal).find(ancestor => isHorizonVisible(level, ancestor.horizon));
}

/** Lists the horizons that `level` offers, longest first: all, or those that fit under `parent`. */
export function listHorizons(level: Level, parent?: Pick<Goal, 'horizon'>): Goal['horizon'][] {
  return HORIZONS.filter(
    horizon =>
      isHorizonVisible(level, horizon) && (!parent || compareHorizons(parent.horizon, horizon) < 0),
  );
}

export function canAddChild(goal: Goal, today: LocalDate): boolean {
  return goal.horizon !== 'week' && getGoalStatus(goal) === 'active' && goal.dueDate > today;
}

/** Lists the goals that a goal of `horizon` can be placed under, shortest horizon first. */
export function listParentCandidates(
  tree: GoalTree,
  horizon: Goal['horizon'],
  level: Level,
  today: LocalDate,
): GoalRecord[] {
  return [...tree.values()]
    .filter(goal => canAddChild(goal, today) && isHorizonVisible(level, goal.horizon))
    .filter(goal => compareHorizons(goal.horizon, horizon) < 0)
    .sort((first, second) => compareHorizons(second.horizon, first.horizon));
}

function isCurrent(goal: Goal, today: LocalDate): boolean {
  const isExpired =
    goal.horizon === 'week' && countDaysBetween(goal.dueDate, today) > WEEK_GOAL_RETENTION_DAYS;
  return getGoalStatus(goal) === 'active' && !isExpired;
}

function compareDueDates(first: Goal, second: Goal): number {
  return countDaysBetween(second.dueDate, first.dueDate);
}

function compareSiblings(first: Goal, second: Goal, today: LocalDate): number {
  const isOver = (goal: Goal): boolean => goal.dueDate < today || getGoalStatus(goal) !== 'active';
  return (
    compareHorizons(first.horizon, second.horizon) ||
    Number(isOver(first)) - Number(isOver(second)) ||
    compareDueDates(first, second)
  );
}

/** Flattens the goals below `rootId` depth first, each under its nearest ancestor in `goals`. */
function listRows(
  tree: GoalTree,
  goals: GoalRecord[],
  rootId: string | null,
  today: LocalDate,
): GoalRow[] {
  const listedIds = new Set(goals.map(goal => goal.id));
  const goalsByParentId = new Map<string | null, GoalRecord[]>();
  for (const goal of goals) {
    const parentId = listAncestors(tree, goal).find(({id}) => listedIds.has(id))?.id ?? null;
    const siblings = goalsByParentId.get(parentId) ?? [];
    siblings.push(goal);
    goalsByParentId.set(parentId, siblings);
  }

  function listRowsUnder(parentId: string | null, depth: number): GoalRow[] {
    return (goalsByParentId.get(parentId) ?? [])
      .sort((first, second) => compareSiblings(first, second, today))
      .flatMap(goal => [{goal, depth}, ...listRowsUnder(goal.id, depth + 1)]);
  }
  return listRowsUnder(rootId, 0);
}

function listVisibleGoals(tree: GoalTree, level: Level): GoalRecord[] {
  return [...tree.values()].filter(goal => isHorizonVisible(level, goal.horizon));
}

export function listCurrentRows(tree: GoalTree, level: Level, today: LocalDate): GoalRow[] {
  const currentGoals = listVisibleGoals(tree, level).filter(goal => isCurrent(goal, today));
  return listRows(tree, currentGoals, null, today);
}

/** Lists every visible goal below `goalId`, finished and dropped ones included. */
export function listDescendantRows(
  tree: GoalTree,
  goalId: string,
  level: Level,
  today: LocalDate,
): GoalRow[] {
  return listRows(tree, listVisibleGoals(tree, level), goalId, today);
}

/** Lists the visible goals that `listCurrentRows` omits, latest due date first. */
export function listPastGoals(tree: GoalTree, level: Level, today: LocalDate): GoalRecord[] {
  return listVisibleGoals(tree, level)
    .filter(goal => !isCurrent(goal, today))
    .sort((first, second) => compareDueDates(second, first));
}

/** Lists the weekly goals, active or done, whose dates include `today`. */
export function listWeekGoals(tree: GoalTree, today: LocalDate): GoalRecord[] {
  return [...tree.values()]
    .filter(goal => goal.horizon === 'week' && goal.status !== 'dropped')
    .filter(goal => goal.startDate <= today && today <= goal.dueDate);
}
