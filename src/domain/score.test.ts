import {createRecordReader} from '../../test/createRecordReader';
import {createSchedule, createScoringReader} from '../../test/scoringRecords';
import {calculateDailyScore, calculateWeeklyScore, formatScore, summarizeDay} from './score';

const MONDAY = '2027-01-04';
const TUESDAY = '2027-01-05';
const RANGE = {startDate: MONDAY, today: TUESDAY};
const FULL_FUEL = {waterCups: 8, meals: 3, sleepHours: 8};
const ROUTINE = {archivedOn: null, schedules: [createSchedule(MONDAY)], doneDates: []};
const TRAINING = {archivedOn: null, schedules: [{...createSchedule(MONDAY), dailyTarget: 50}]};

describe('calculateDailyScore', () => {
  it('reports the points and counts of each part', () => {
    const reader = createScoringReader({
      checkIns: {[MONDAY]: [5, 5, 5, 4, 3]},
      routineItems: [
        {...ROUTINE, doneDates: [MONDAY]},
        ROUTINE,
        {...ROUTINE, schedules: [createSchedule(MONDAY, [6, 7])]},
      ],
      trainingItems: [
        {...TRAINING, amounts: {[MONDAY]: 60}},
        {...TRAINING, amounts: {[MONDAY]: 25}},
      ],
      fuelLogs: {[MONDAY]: FULL_FUEL},
    });

    expect(calculateDailyScore(reader, MONDAY)).toEqual({
      score: 76.875,
      checkIn: {points: 42.5, ratingTotal: 22},
      routines: {points: 12.5, itemCount: 3, dueCount: 2, doneCount: 1},
      training: {points: 9.375, itemCount: 2, dueCount: 2, doneCount: 1, isMetByStatus: false},
      fuel: {points: 12.5, metCount: 3},
    });
  });

  it('reports that a day status met training', () => {
    const reader = createScoringReader({dayStatuses: {[MONDAY]: 'injured'}});
    expect(calculateDailyScore(reader, MONDAY).training).toMatchObject({
      points: 12.5,
      isMetByStatus: true,
    });
  });

  it('gives no points for a routine item that was unticked', () => {
    const reader = createRecordReader({
      routineItems: {item: {...ROUTINE, slot: 'night', title: 'Read', order: 0}},
      routineLogs: {[`item:${MONDAY}`]: {itemId: 'item', date: MONDAY, done: false}},
    });
    expect(calculateDailyScore(reader, MONDAY).score).toBe(0);
  });
});

describe('summarizeDay', () => {
  const fuelLogs = {[MONDAY]: FULL_FUEL, [TUESDAY]: FULL_FUEL};

  it('keeps the points of a missed day', () => {
    const summary = summarizeDay(createScoringReader({fuelLogs}), MONDAY, RANGE);
    expect(summary).toEqual({date: MONDAY, score: 12.5, state: 'missed'});
  });

  it("shows today's points before the check-in", () => {
    const summary = summarizeDay(createScoringReader({fuelLogs}), TUESDAY, RANGE);
    expect(summary).toEqual({date: TUESDAY, score: 12.5, state: 'scored'});
  });

  it('scores a check-in of the lowest ratings as 0', () => {
    const reader = createScoringReader({checkIns: {[TUESDAY]: [1, 1, 1, 1, 1]}});
    expect(summarizeDay(reader, TUESDAY, RANGE)).toMatchObject({score: 0, state: 'scored'});
  });

  it('does not take gratitude for a check-in', () => {
    const entry = {date: MONDAY, keyId: 'key', ciphertext: 'AA==', createdAt: MONDAY};
    const reader = createRecordReader({journalEntries: {entry: {...entry, type: 'gratitude'}}});
    expect(summarizeDay(reader, MONDAY, RANGE).state).toBe('missed');
  });
});

describe('calculateWeeklyScore', () => {
  it('lists no record type that grows daily', () => {
    const reader = createScoringReader({});
    const listSpy = jest.spyOn(reader, 'list');

    calculateWeeklyScore(reader, TUESDAY, RANGE);

    expect(new Set(listSpy.mock.calls.flat())).toEqual(
      new Set(['routineItems', 'trainingItems', 'awayPeriods']),
    );
  });
});

describe('formatScore', () => {
  it.each([
    [87.5, '87.5'],
    [80, '80'],
    [0, '0'],
    [4.166667, '4.2'],
    [6.25, '6.3'],
    [79.96, '80'],
    [null, '—'],
  ])('formats %s as %s', (score, expected) => {
    expect(formatScore(score)).toBe(expected);
  });
});
