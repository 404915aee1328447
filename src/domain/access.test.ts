import {createEntitlement, NOW, PLANS} from '../../test/factories';
import {calculateSavingPercent, countTrialDaysLeft, isAccessReadOnly, isMember} from './access';

const now = new Date(NOW);

describe('isAccessReadOnly', () => {
  it('gates nothing while the entitlement is unknown', () => {
    expect(isAccessReadOnly(undefined, now)).toBe(false);
  });

  it('keeps access until the last millisecond before expiresAt', () => {
    const entitlement = createEntitlement({expiresAt: '2027-01-15T17:00:00.001Z'});
    expect(isAccessReadOnly(entitlement, now)).toBe(false);
  });

  it('ends access at expiresAt although the server last reported it active', () => {
    expect(isAccessReadOnly(createEntitlement({expiresAt: NOW}), now)).toBe(true);
  });

  it('keeps a club seat without expiresAt', () => {
    const entitlement = createEntitlement({source: 'club', expiresAt: null});
    expect(isAccessReadOnly(entitlement, new Date('2040-01-01'))).toBe(false);
  });

  it('does not revive an inactive entitlement when the clock is set back', () => {
    const entitlement = createEntitlement({active: false, expiresAt: NOW});
    expect(isAccessReadOnly(entitlement, new Date('2027-01-01'))).toBe(true);
  });

  it('gates an adult who has never been covered', () => {
    const entitlement = createEntitlement({source: null, active: false, expiresAt: null});
    expect(isAccessReadOnly(entitlement, now)).toBe(true);
  });
});

describe('countTrialDaysLeft', () => {
  it.each([
    ['2027-01-22T17:00:00.000Z', 7],
    ['2027-01-22T17:00:30.000Z', 7],
    ['2027-01-16T17:00:01.000Z', 2],
    ['2027-01-15T17:01:00.000Z', 1],
    [NOW, null],
  ])('with expiresAt %s returns %s', (expiresAt, expectedCount) => {
    expect(countTrialDaysLeft(createEntitlement({expiresAt}), now)).toBe(expectedCount);
  });

  it('returns null for a subscription', () => {
    expect(countTrialDaysLeft(createEntitlement({source: 'store'}), now)).toBeNull();
  });
});

it.each([
  [{source: 'trial'}, false],
  [{source: 'store'}, true],
  [{source: 'club'}, true],
  [{source: 'store', expiresAt: NOW}, false],
] as const)('isMember with %j returns %s', (overrides, expectedResult) => {
  expect(isMember(createEntitlement(overrides), now)).toBe(expectedResult);
});

it('rounds the annual saving down', () => {
  expect(PLANS.map(plan => calculateSavingPercent(plan, PLANS))).toEqual([0, 37]);
});
