import {createScoringReader} from '../../test/scoringRecords';
import {endAwayPeriod, isAwayDate, validateAwayPeriod} from './away';
import {listWeekDates} from './calendar';

const PERIOD = {startDate: '2027-01-05', endDate: '2027-01-07'};

describe('isAwayDate', () => {
  it('covers both ends of a period', () => {
    const reader = createScoringReader({awayPeriods: [PERIOD]});
    const awayDates = listWeekDates(PERIOD.startDate).filter(date => isAwayDate(reader, date));
    expect(awayDates).toEqual(['2027-01-05', '2027-01-06', '2027-01-07']);
  });
});

describe('validateAwayPeriod', () => {
  it.each([
    ['2027-01-01', '2027-01-01', null],
    ['2027-01-01', '2027-01-30', null],
    ['2027-01-01', '2027-01-31', 'too_long'],
    ['2026-12-31', '2027-01-02', 'starts_in_past'],
    ['2027-01-03', '2027-01-02', 'ends_before_start'],
  ])('on 2027-01-01, gives %s to %s the error %s', (startDate, endDate, expected) => {
    expect(validateAwayPeriod({startDate, endDate}, '2027-01-01')).toBe(expected);
  });
});

describe('endAwayPeriod', () => {
  it('keeps the past days of a period in progress', () => {
    expect(endAwayPeriod(PERIOD, '2027-01-07')).toEqual({...PERIOD, endDate: '2027-01-06'});
  });

  it('returns null for a period that starts today', () => {
    expect(endAwayPeriod(PERIOD, '2027-01-05')).toBeNull();
  });

  it('does not extend a finished period', () => {
    expect(endAwayPeriod(PERIOD, '2027-01-20')).toEqual(PERIOD);
  });
});
