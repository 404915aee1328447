// The server's tests run the same cases.
import dailyScoreVectors from '../../contracts/vectors/daily-score.json';
import localDateVectors from '../../contracts/vectors/local-date.json';
import streakVectors from '../../contracts/vectors/streak.json';
import weeklyScoreVectors from '../../contracts/vectors/weekly-score.json';
import {createScoringReader, type ScoringRecords} from '../../test/scoringRecords';
import {getLocalDate, getWeekStart, listDates} from './calendar';
import {calculateDailyScore, calculateWeeklyScore} from './score';
import {calculateCheckInStreak, calculateStreak, countCurrentCheckInStreak} from './streak';

describe('local date', () => {
  it.each(localDateVectors)('$name', ({instant, timeZone, expected}) => {
    const date = getLocalDate(new Date(instant), timeZone);
    expect({date, weekStart: getWeekStart(date)}).toEqual(expected);
  });
});

describe('daily score', () => {
  it.each(dailyScoreVectors)('$name', ({records, date, expected}) => {
    const reader = createScoringReader(records as ScoringRecords);
    expect(calculateDailyScore(reader, date).score).toBe(expected);
  });
});

describe('weekly score', () => {
  it.each(weeklyScoreVectors)('$name', ({records, date, startDate, today, expected}) => {
    const reader = createScoringReader(records as ScoringRecords);
    const {days, ...week} = calculateWeeklyScore(reader, date, {startDate, today});
    expect({...week, states: days.map(day => day.state)}).toEqual(expected);
  });
});

describe.each(streakVectors)('streak $name', ({completedDates, awayPeriods, today, expected}) => {
  const checkIns = Object.fromEntries(completedDates.map(date => [date, [3, 3, 3, 3, 3]]));
  const reader = createScoringReader({checkIns, awayPeriods});

  it('from dates', () => {
    const excludedDates = awayPeriods.flatMap(period =>
      listDates(period.startDate, period.endDate),
    );
    expect(calculateStreak({completedDates, today, excludedDates})).toEqual(expected);
  });

  it('from records', () => {
    expect(calculateCheckInStreak(reader, today)).toEqual(expected);
  });

  it('counted back from today', () => {
    expect(countCurrentCheckInStreak(reader, today)).toBe(expected.currentStreak);
  });
});
