import {createGoal} from '../../test/factories';
import {getDueDateError, goalSchema} from './goalFields';

const level = 'varsity';
const goal = createGoal({startDate: '2027-01-01', dueDate: '2027-01-31'});

it.each(['0', '-1'])('refuses a target of %s', text => {
  expect(goalSchema.shape.targetValue.safeParse(text).success).toBe(false);
});

describe('getDueDateError', () => {
  it('refuses a due date on the start date', () => {
    expect(getDueDateError({...goal, dueDate: goal.startDate}, {level})).toBe(
      'Pick a due date after the start date.',
    );
  });

  it('accepts the due date of the parent and of a child', () => {
    expect(getDueDateError(goal, {level, parent: goal, children: [goal]})).toBeUndefined();
  });

  it('refuses a due date after the parent’s', () => {
    const parent = createGoal({title: 'Make varsity', dueDate: '2027-01-30'});
    expect(getDueDateError(goal, {level, parent})).toContain(
      '“Make varsity”, which is due Jan 30, 2027',
    );
  });

  it('refuses a due date before a child’s, and names the latest child', () => {
    const children = [
      createGoal({title: 'Earlier', dueDate: '2027-02-01'}),
      createGoal({title: 'Latest', dueDate: '2027-02-10'}),
    ];
    expect(getDueDateError(goal, {level, children})).toContain(
      '“Latest” is part of this goal and is due Feb 10, 2027',
    );
  });

  it('tells Rookie that the conflicting goal is hidden', () => {
    const children = [createGoal({horizon: 'q90', dueDate: '2027-02-10'})];
    expect(getDueDateError(goal, {level: 'rookie', children})).toContain('Rookie level hides');
  });
});
