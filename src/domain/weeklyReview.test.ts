import {createRecordReader} from '../../test/createRecordReader';
import {createGoal} from '../../test/factories';
import {createSchedule, createScoringReader, type ScoringRecords} from '../../test/scoringRecords';
import {listDates} from './calendar';
import {getLastWeekStart, isReviewPromptDay, reviewWeek} from './weeklyReview';

const WEEK_START = '2027-01-11';
const RANGE = {startDate: '2027-01-04', today: '2027-01-18'};

function review(records: ScoringRecords, range = RANGE) {
  return reviewWeek(createScoringReader(records), WEEK_START, range, 'varsity');
}

function createCheckIns(startDate: string, endDate: string, ratings: number[]) {
  return Object.fromEntries(listDates(startDate, endDate).map(date => [date, ratings]));
}

function createHabit(doneDates: string[], weekdays?: number[]) {
  return {schedules: [createSchedule('2027-01-04', weekdays)], archivedOn: null, doneDates};
}

it.each(['2027-01-18', '2027-01-24'])('reviews the week of January 11 on %s', today => {
  expect(getLastWeekStart(today)).toBe(WEEK_START);
});

it('prompts from Monday to Wednesday', () => {
  expect(listDates('2027-01-18', '2027-01-24').filter(isReviewPromptDay)).toEqual(
    listDates('2027-01-18', '2027-01-20'),
  );
});

describe('score', () => {
  it('is compared with the week before', () => {
    const checkIns = {
      ...createCheckIns('2027-01-04', '2027-01-10', [3, 3, 3, 3, 3]),
      ...createCheckIns('2027-01-11', '2027-01-17', [4, 4, 4, 4, 4]),
    };

    expect(review({checkIns})).toMatchObject({score: 37.5, change: 12.5, checkInCount: 7});
  });

  it('has no comparison in the first week', () => {
    const checkIns = {'2027-01-17': [5, 5, 5, 5, 5]};

    expect(review({checkIns}, {...RANGE, startDate: '2027-01-17'})).toMatchObject({
      score: 50,
      change: null,
    });
  });
});

describe('areas', () => {
  it('names the strongest and the weakest', () => {
    const checkIns = {'2027-01-11': [3, 5, 3, 2, 3], '2027-01-12': [3, 4, 3, 1, 3]};

    expect(review({checkIns}).areas).toEqual({
      strongest: {area: 'mental', average: 4.5},
      weakest: {area: 'emotional', average: 1.5},
    });
  });

  it('names none when all are level', () => {
    expect(review({checkIns: {'2027-01-11': [4, 4, 4, 4, 4]}}).areas).toBeNull();
  });
});

describe('best habit', () => {
  it('has the highest share of its scheduled days', () => {
    const routineItems = [
      createHabit(listDates('2027-01-11', '2027-01-15')),
      createHabit(['2027-01-11', '2027-01-13'], [1, 3]),
    ];

    expect(review({routineItems}).bestHabit).toMatchObject({doneCount: 2, dueCount: 2});
  });

  it('is not due on away days', () => {
    const routineItems = [createHabit(listDates('2027-01-11', '2027-01-15'))];
    const awayPeriods = [{startDate: '2027-01-16', endDate: '2027-01-17'}];

    expect(review({routineItems, awayPeriods}).bestHabit).toMatchObject({
      doneCount: 5,
      dueCount: 5,
    });
  });

  it('is absent when no habit was done', () => {
    expect(review({routineItems: [createHabit([])]}).bestHabit).toBeNull();
  });
});

describe('goals', () => {
  const reader = createRecordReader({
    goals: {
      onPace: createGoal({currentValue: 8}),
      behind: createGoal({horizon: 'q90', currentValue: 1}),
      dropped: createGoal({status: 'dropped'}),
    },
  });

  it('counts the active goals that are on pace', () => {
    expect(reviewWeek(reader, WEEK_START, RANGE, 'varsity').goals).toEqual({
      onPaceCount: 1,
      activeCount: 2,
    });
  });

  it('leaves out goals that the level hides', () => {
    expect(reviewWeek(reader, WEEK_START, RANGE, 'rookie').goals).toEqual({
      onPaceCount: 1,
      activeCount: 1,
    });
  });

  it('are absent from earlier weeks', () => {
    expect(reviewWeek(reader, '2027-01-04', RANGE, 'varsity').goals).toBeNull();
  });
});
