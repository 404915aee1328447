import {createGoal} from '../../test/factories';
import {addProgress, canCountToward, updateGoal} from './goalProgress';

describe('addProgress', () => {
  it('finishes a goal that reaches its target', () => {
    expect(addProgress(createGoal({currentValue: 9}), 1).status).toBe('done');
  });

  it('reopens a goal that is corrected to below its target', () => {
    expect(addProgress(createGoal({currentValue: 10, status: 'done'}), -1).status).toBe('active');
  });

  it('keeps a goal done that was finished below its target', () => {
    expect(addProgress(createGoal({currentValue: 5, status: 'done'}), 1).status).toBe('done');
  });

  it('adds decimals without floating-point error', () => {
    expect(addProgress(createGoal({currentValue: 0.1}), 0.2).currentValue).toBe(0.3);
  });

  it('stops at 0', () => {
    expect(addProgress(createGoal({currentValue: 2}), -5).currentValue).toBe(0);
  });
});

describe('updateGoal', () => {
  it('reopens a finished goal whose target is raised', () => {
    const goal = createGoal({currentValue: 10, status: 'done'});
    expect(updateGoal(goal, {targetValue: 12}).status).toBe('active');
  });

  it('keeps a goal dropped although its target is reached', () => {
    const goal = createGoal({currentValue: 5, status: 'dropped'});
    expect(updateGoal(goal, {targetValue: 5}).status).toBe('dropped');
  });
});

it.each([
  ['Miles', 'miles', 'active', true],
  ['miles', 'runs', 'active', false],
  ['', '', 'active', false],
  ['miles', 'miles', 'dropped', false],
] as const)(
  'counts "%s" toward "%s" of an ancestor that is %s: %s',
  (unit, ancestorUnit, status, expected) => {
    expect(canCountToward(createGoal({unit}), createGoal({unit: ancestorUnit, status}))).toBe(
      expected,
    );
  },
);
