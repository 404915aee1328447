import {
  canLinkAdults,
  getAgeGroup,
  getBirthYearRange,
  hasSimpleCheckIn,
  HORIZONS,
  isGpaVisible,
  isHorizonVisible,
  LEVELS,
  listAvailableLevels,
  mayBeUnder18,
} from './levels';

const TODAY = '2027-06-15';

describe('levels', () => {
  it('hides GPA only from Rookie', () => {
    expect(LEVELS.filter(level => !isGpaVisible(level))).toEqual(['rookie']);
  });

  it.each([
    ['rookie', ['q90']],
    ['varsity', []],
  ] as const)('hides from %s the horizons %j', (level, expected) => {
    expect(HORIZONS.filter(horizon => !isHorizonVisible(level, horizon))).toEqual(expected);
  });

  it('gives only Rookie the simple check-in', () => {
    expect(LEVELS.filter(hasSimpleCheckIn)).toEqual(['rookie']);
  });

  it('lets every level but Pro link adults', () => {
    expect(LEVELS.filter(canLinkAdults)).toEqual(['rookie', 'varsity', 'elite']);
  });

  it.each([
    [true, false],
    [false, true],
  ])('when isUnder13 is %s, offering Pro is %s', (isUnder13, expected) => {
    expect(listAvailableLevels(isUnder13).includes('pro')).toBe(expected);
  });
});

describe('age in 2027', () => {
  it.each([
    [2015, 'under13'],
    [2014, 'undecided'],
    [2013, 'older'],
  ])('puts birth year %d in the group %s', (birthYear, expected) => {
    expect(getAgeGroup(birthYear, TODAY)).toBe(expected);
  });

  it.each([
    [2009, true],
    [2008, false],
  ])('for birth year %d, mayBeUnder18 is %s', (birthYear, expected) => {
    expect(mayBeUnder18(birthYear, TODAY)).toBe(expected);
  });

  it('accepts the birth years of ages 5 to 30', () => {
    expect(getBirthYearRange(TODAY)).toMatchObject({min: 1997, max: 2022});
  });
});
