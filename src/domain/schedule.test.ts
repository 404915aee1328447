import {createSchedule} from '../../test/scoringRecords';
import {applyScheduleChange, doesItemExist, getSchedule, isItemDue} from './schedule';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const FIRST = {...createSchedule(MONDAY), dailyTarget: 50};
const RAISED = {...createSchedule(TUESDAY), dailyTarget: 100};

describe('getSchedule', () => {
  it.each([
    [MONDAY, FIRST],
    [TUESDAY, RAISED],
    [WEDNESDAY, RAISED],
  ])('returns the last schedule that started by %s', (date, expected) => {
    expect(getSchedule({archivedOn: null, schedules: [FIRST, RAISED]}, date)).toBe(expected);
  });
});

describe('doesItemExist', () => {
  it.each([
    [MONDAY, false],
    [TUESDAY, true],
    [WEDNESDAY, false],
  ])('for an item added on Tuesday and archived on Wednesday, on %s is %s', (date, expected) => {
    expect(doesItemExist({archivedOn: WEDNESDAY, schedules: [RAISED]}, date)).toBe(expected);
  });
});

describe('isItemDue', () => {
  it('is true only on the scheduled weekdays', () => {
    const item = {archivedOn: null, schedules: [createSchedule(MONDAY, [1, 3])]};
    expect([MONDAY, TUESDAY, WEDNESDAY].filter(date => isItemDue(item, date))).toEqual([
      MONDAY,
      WEDNESDAY,
    ]);
  });
});

describe('applyScheduleChange', () => {
  it('keeps earlier entries', () => {
    expect(applyScheduleChange([FIRST], RAISED)).toEqual([FIRST, RAISED]);
  });

  it('records a change of weekdays alone', () => {
    const change = createSchedule(TUESDAY, [2, 4]);
    expect(applyScheduleChange([createSchedule(MONDAY, [1, 3])], change)).toContain(change);
  });

  it('replaces an entry of the same day', () => {
    const change = {...RAISED, dailyTarget: 75};
    expect(applyScheduleChange([FIRST, RAISED], change)).toEqual([FIRST, change]);
  });

  it('replaces a later entry, which a move to an earlier time zone leaves behind', () => {
    expect(applyScheduleChange([RAISED], FIRST)).toEqual([FIRST]);
  });

  it('adds no entry for unchanged settings', () => {
    expect(applyScheduleChange([FIRST], {...FIRST, effectiveFrom: TUESDAY})).toEqual([FIRST]);
  });
});
