import fc from 'fast-check';
import {addDaysToDate} from './calendar';
import {getCatchUpRate, getExpectedValue, getPaceStatus, getProgressShare, isPastDue} from './pace';

const PROPERTY_OPTIONS = {seed: 20270104, numRuns: 500};

function getDate(dayIndex: number) {
  return addDaysToDate('2027-01-01', dayIndex);
}

function createGoal(currentValue: number, targetValue: number, dayCount = 30) {
  return {currentValue, targetValue, startDate: getDate(0), dueDate: getDate(dayCount)};
}

describe('getPaceStatus', () => {
  it.each([
    [3, 10, 15, 'behind'],
    [9, 100, 3, 'on_pace'],
    [8.99, 100, 3, 'behind'],
    [0.09, 1, 3, 'on_pace'],
    [0, 10, 0, 'on_pace'],
    [0, 10, -5, 'on_pace'],
    [0, 10, 1, 'behind'],
    [10, 10, -5, 'done'],
    [11, 10, 40, 'done'],
    [9.5, 10, 60, 'behind'],
    [899_999_999.999999, 1_000_000_000, 30, 'behind'],
  ])('rates %d of %d on day %d of 30 as %s', (currentValue, targetValue, dayIndex, expected) => {
    expect(getPaceStatus(createGoal(currentValue, targetValue), getDate(dayIndex))).toBe(expected);
  });

  it('puts the boundary at exactly 0.9 for decimal values', () => {
    const dayCounts = fc.integer({min: 1, max: 365});
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 99_999}),
        dayCounts,
        dayCounts,
        (rate, first, second) => {
          const [elapsed, total] = [Math.min(first, second), Math.max(first, second)];
          const getStatus = (thousandths: number) =>
            getPaceStatus(
              createGoal(thousandths / 1000, (rate * total) / 100, total),
              getDate(elapsed),
            );
          const boundary = 9 * rate * elapsed;
          expect([getStatus(boundary - 1), getStatus(boundary)]).toEqual(['behind', 'on_pace']);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isPastDue', () => {
  it.each([
    [9, 30, false],
    [9, 31, true],
    [10, 31, false],
  ])('for %d of 10 on day %d of 30 is %s', (currentValue, dayIndex, expected) => {
    expect(isPastDue(createGoal(currentValue, 10), getDate(dayIndex))).toBe(expected);
  });
});

describe('getProgressShare', () => {
  it.each([
    [3, 0.3],
    [12, 1],
  ])('gives %d of 10 the share %d', (currentValue, expected) => {
    expect(getProgressShare(createGoal(currentValue, 10))).toBe(expected);
  });
});

describe('getExpectedValue', () => {
  it.each([
    [-1, 0],
    [15, 5],
    [45, 10],
  ])('on day %d of 30 expects %d of 10', (dayIndex, expected) => {
    expect(getExpectedValue(createGoal(0, 10), getDate(dayIndex))).toBe(expected);
  });
});

describe('getCatchUpRate', () => {
  it.each([
    [6, 10, 14, {amount: 2, period: 'week'}],
    [3, 10, 15, {amount: 4, period: 'week'}],
    [0, 10, 5, {amount: 2, period: 'day'}],
    [0, 12, 180, {amount: 2, period: 'month'}],
    [9, 10, 180, {amount: 1, period: 'total'}],
    [7, 10, 0, {amount: 3, period: 'total'}],
    [0.1, 0.4, 21, {amount: 0.1, period: 'week'}],
  ])('for %d of %d with %d days left is %j', (currentValue, targetValue, dayCount, expected) => {
    const goal = createGoal(currentValue, targetValue, 365);
    expect(getCatchUpRate(goal, getDate(365 - dayCount))).toEqual(expected);
  });

  it('spreads a future goal over its own days', () => {
    expect(getCatchUpRate(createGoal(0, 8, 28), getDate(-28))).toEqual({amount: 2, period: 'week'});
  });

  it('returns null for a goal that is done', () => {
    expect(getCatchUpRate(createGoal(10, 10), getDate(5))).toBeNull();
  });

  it('returns null for a goal that is past due', () => {
    expect(getCatchUpRate(createGoal(3, 10), getDate(31))).toBeNull();
  });

  it('always reaches the target by the due date', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 5000}),
        fc.integer({min: 1, max: 365}),
        (target, days) => {
          const {amount, period} = getCatchUpRate(createGoal(0, target, days), getDate(0))!;
          const daysPerPeriod = {day: 1, week: 7, month: 30, total: days}[period];
          expect(amount * days).toBeGreaterThanOrEqual(target * daysPerPeriod);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
