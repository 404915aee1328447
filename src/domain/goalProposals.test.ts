import fc from 'fast-check';
import {createGoal, TODAY} from '../../test/factories';
import {addDaysToDate} from './calendar';
import {proposeDueDate, proposeStartDate, proposeTarget} from './goalProposals';
import {HORIZONS} from './levels';

const yearGoal = createGoal({startDate: TODAY, dueDate: '2028-01-15', targetValue: 150});

it.each([
  ['q90', '2027-04-15', 37],
  ['d30', '2027-02-14', 13],
  ['week', '2027-01-22', 3],
] as const)('proposes a %s goal due %s with %d of a year’s 150', (horizon, dueDate, target) => {
  expect(proposeDueDate(horizon, TODAY, yearGoal)).toBe(dueDate);
  expect(proposeTarget(yearGoal, TODAY, dueDate)).toBe(target);
});

it('shares out only what the parent has left', () => {
  const parent = createGoal({dueDate: '2027-01-29', targetValue: 10, currentValue: 6});
  expect(proposeTarget(parent, TODAY, '2027-01-22')).toBe(2);
});

it('proposes two decimals under a decimal target', () => {
  expect(proposeTarget({...yearGoal, targetValue: 26.2}, TODAY, '2027-04-15')).toBe(6.47);
});

it('starts a child no earlier than its parent', () => {
  expect(proposeStartDate(TODAY, createGoal({startDate: '2027-01-20'}))).toBe('2027-01-20');
});

it('always proposes a date and a target that fit the parent', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...HORIZONS),
      fc.integer({min: 1, max: 800}),
      fc.integer({min: 1, max: 100_000}),
      (horizon, dayCount, targetValue) => {
        const parent = createGoal({dueDate: addDaysToDate(TODAY, dayCount), targetValue});
        const dueDate = proposeDueDate(horizon, TODAY, parent);
        const target = proposeTarget(parent, TODAY, dueDate);
        expect(dueDate > TODAY && dueDate <= parent.dueDate).toBe(true);
        expect(target >= 1 && target <= targetValue).toBe(true);
      },
    ),
    {seed: 20270104, numRuns: 500},
  );
});
