import {createSchedule, createScoringReader} from '../../test/scoringRecords';
import type {AwayPeriod} from '../models/records';
import {getLocalDate, listDates} from './calendar';
import {calculateHabitStreak, calculateStreak, countCurrentHabitStreak} from './streak';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const WEDNESDAY = '2027-01-06';
const THURSDAY = '2027-01-07';
const FRIDAY = '2027-01-08';

function createHabit({
  doneDates,
  schedules = [createSchedule(MONDAY)],
  awayPeriods = [] as AwayPeriod[],
}: {
  doneDates: string[];
  schedules?: ReturnType<typeof createSchedule>[];
  awayPeriods?: AwayPeriod[];
}) {
  const routineItems = [{archivedOn: null, schedules, doneDates}];
  const reader = createScoringReader({routineItems, awayPeriods});
  return {reader, item: reader.list('routineItems')[0]!};
}

describe('calculateStreak', () => {
  it('counts New York check-ins across the daylight saving change as 3', () => {
    const completedDates = [
      '2027-03-14T04:30:00Z',
      '2027-03-14T16:00:00Z',
      '2027-03-15T04:30:00Z',
    ].map(instant => getLocalDate(new Date(instant), 'America/New_York'));
    expect(calculateStreak({completedDates, today: '2027-03-15'}).currentStreak).toBe(3);
  });
});

describe.each([
  {
    name: 'counts through yesterday while today is pending',
    habit: {doneDates: [WEDNESDAY, THURSDAY]},
    expected: {currentStreak: 2, bestStreak: 2},
  },
  {
    name: 'restarts after a due day that is not done',
    habit: {doneDates: [MONDAY, TUESDAY, FRIDAY]},
    expected: {currentStreak: 1, bestStreak: 2},
  },
  {
    name: 'skips unscheduled days',
    habit: {doneDates: [MONDAY, WEDNESDAY, FRIDAY], schedules: [createSchedule(MONDAY, [1, 3, 5])]},
    expected: {currentStreak: 3, bestStreak: 3},
  },
  {
    name: 'is not repaired by a later schedule change',
    habit: {
      doneDates: [MONDAY, WEDNESDAY, FRIDAY],
      schedules: [createSchedule(MONDAY), createSchedule(WEDNESDAY, [1, 3, 5])],
    },
    expected: {currentStreak: 2, bestStreak: 2},
  },
  {
    name: 'skips away days',
    habit: {doneDates: [MONDAY, FRIDAY], awayPeriods: [{startDate: TUESDAY, endDate: THURSDAY}]},
    expected: {currentStreak: 2, bestStreak: 2},
  },
  {
    name: 'is extended by doing the habit on an away day',
    habit: {doneDates: [MONDAY, TUESDAY], awayPeriods: [{startDate: TUESDAY, endDate: FRIDAY}]},
    expected: {currentStreak: 2, bestStreak: 2},
  },
  {
    name: 'is 0 for an item that has never been due',
    habit: {doneDates: [], schedules: [createSchedule(MONDAY, [7])]},
    expected: {currentStreak: 0, bestStreak: 0},
  },
])('a habit streak $name', ({habit, expected}) => {
  const {reader, item} = createHabit(habit);

  it('over the whole history', () => {
    expect(calculateHabitStreak(reader, item, FRIDAY)).toEqual(expected);
  });

  it('counted back from today', () => {
    expect(countCurrentHabitStreak(reader, item, FRIDAY)).toBe(expected.currentStreak);
  });
});

describe('countCurrentHabitStreak', () => {
  it('reads no log from before the day that ended the previous streak', () => {
    const {reader, item} = createHabit({
      doneDates: [...listDates('2026-01-01', TUESDAY), THURSDAY, FRIDAY],
      schedules: [createSchedule('2026-01-01')],
    });
    const getSpy = jest.spyOn(reader, 'get');

    countCurrentHabitStreak(reader, item, FRIDAY);

    expect(getSpy).toHaveBeenCalledTimes(3);
  });
});
