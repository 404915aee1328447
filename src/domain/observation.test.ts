import {createSchedule, createScoringReader, type ScoringRecords} from '../../test/scoringRecords';
import {listDatesEndingOn} from './calendar';
import {findObservation} from './observation';

const END_DATE = '2027-01-31';

/** Returns consecutive days up to END_DATE, each given as [rating of every area, hours of sleep]. */
function createSleepRecords(days: [number, number][]): ScoringRecords {
  const dates = listDatesEndingOn(END_DATE, days.length);
  return {
    checkIns: Object.fromEntries(
      days.map(([rating], index) => [dates[index], Array(5).fill(rating)]),
    ),
    fuelLogs: Object.fromEntries(
      days.map(([, sleepHours], index) => [dates[index], {waterCups: 0, meals: 0, sleepHours}]),
    ),
  };
}

function repeatDay(dayCount: number, rating: number, sleepHours: number): [number, number][] {
  return Array(dayCount).fill([rating, sleepHours]);
}

function observeSleep(...days: [number, number][][]) {
  return findObservation(createScoringReader(createSleepRecords(days.flat())), END_DATE);
}

it('compares ratings after eight hours of sleep with ratings after fewer', () => {
  expect(observeSleep(repeatDay(5, 4, 8), repeatDay(4, 3, 7.75))).toEqual({
    factor: 'sleepHours',
    met: {dayCount: 5, averageRating: 4},
    unmet: {dayCount: 4, averageRating: 3},
  });
});

it('needs four days on both sides', () => {
  expect(observeSleep(repeatDay(20, 5, 9), repeatDay(3, 1, 6))).toBeNull();
});

it('does not count unlogged sleep as short sleep', () => {
  expect(observeSleep(repeatDay(5, 5, 9), repeatDay(5, 1, 0))).toBeNull();
});

it('ignores a difference below 0.3', () => {
  expect(observeSleep(repeatDay(1, 4, 9), repeatDay(4, 3, 9), repeatDay(5, 3, 6))).toBeNull();
});

it('never reports that less sleep went with higher ratings', () => {
  expect(observeSleep(repeatDay(5, 2, 9), repeatDay(5, 5, 6))).toBeNull();
});

it('ignores days older than four weeks', () => {
  expect(observeSleep(repeatDay(4, 1, 6), repeatDay(25, 5, 9))).toBeNull();
});

it('reports the factor with the largest difference', () => {
  const reader = createScoringReader({
    ...createSleepRecords([...repeatDay(1, 2, 9), ...repeatDay(4, 2, 6), ...repeatDay(4, 5, 9)]),
    routineItems: [
      {
        schedules: [createSchedule('2027-01-01')],
        archivedOn: null,
        doneDates: listDatesEndingOn(END_DATE, 4),
      },
    ],
  });

  expect(findObservation(reader, END_DATE)?.factor).toBe('routines');
});
