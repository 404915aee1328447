import {format} from 'date-fns/format';
import {
  addDaysToDate,
  countDaysBetween,
  getEditableDates,
  getIsoWeekday,
  getLocalDate,
  getLocalTime,
  getMonthStart,
  getWeekStart,
  listDates,
  listWeekDates,
  toDisplayDate,
} from './calendar';

afterEach(() => jest.restoreAllMocks());

describe('getLocalDate', () => {
  it('turns from Monday 23:50 to Tuesday 00:10 in the given zone', () => {
    expect(getLocalDate(new Date('2027-01-05T04:50:00Z'), 'America/New_York')).toBe('2027-01-04');
    expect(getLocalDate(new Date('2027-01-05T05:10:00Z'), 'America/New_York')).toBe('2027-01-05');
  });

  it("uses the phone's zone when the phone does not know the zone name", () => {
    const instant = new Date('2027-01-05T04:50:00Z');
    expect(getLocalDate(instant, 'Europe/Unknown')).toBe(format(instant, 'yyyy-MM-dd'));
  });

  it('throws on an invalid instant', () => {
    expect(() => getLocalDate(new Date(NaN), 'UTC')).toThrow('Invalid time value');
  });
});

describe('getLocalTime', () => {
  it.each([
    ['2027-01-05T05:10:00Z', 'America/New_York', '00:10'],
    ['2027-07-05T03:59:59Z', 'America/New_York', '23:59'],
    ['2027-01-05T03:20:00Z', 'Asia/Kathmandu', '09:05'],
  ])('formats %s in %s as %s', (instant, timeZone, expected) => {
    expect(getLocalTime(new Date(instant), timeZone)).toBe(expected);
  });

  it('returns hour 00 when the runtime formats the first hour as 24', () => {
    const timeZone = 'Europe/Lisbon';
    const formatter = new Intl.DateTimeFormat('en-US', {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h24',
      timeZone,
    });
    jest.spyOn(Intl, 'DateTimeFormat').mockReturnValueOnce(formatter);

    expect(getLocalTime(new Date('2027-01-05T00:10:00Z'), timeZone)).toBe('00:10');
  });
});

describe('date arithmetic', () => {
  it.each([
    ['2027-03-13', 2, '2027-03-15'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2027-01-10', -1, '2027-01-09'],
    ['2027-02-01', 27, '2027-02-28'],
  ])('adds to %s %d days', (date, dayCount, expected) => {
    expect(addDaysToDate(date, dayCount)).toBe(expected);
  });

  it('counts whole days across a daylight saving change', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('counts negative days to an earlier date', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
  });

  it('lists both ends of a range', () => {
    expect(listDates('2026-12-31', '2027-01-01')).toEqual(['2026-12-31', '2027-01-01']);
  });

  it('lists nothing for a reversed range', () => {
    expect(listDates('2027-01-05', '2027-01-01')).toEqual([]);
  });
});

describe('weeks', () => {
  it('puts Sunday 2027-01-03 in the week of 2026-12-28', () => {
    expect(getWeekStart('2027-01-03')).toBe('2026-12-28');
  });

  it('starts a week on its own Monday', () => {
    expect(getWeekStart('2027-01-04')).toBe('2027-01-04');
  });

  it('numbers the dates of a week from 1 to 7', () => {
    expect(listWeekDates('2027-01-06').map(getIsoWeekday)).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });
});

describe('toDisplayDate', () => {
  it('prints as the same calendar date', () => {
    expect(format(toDisplayDate('2027-03-14'), 'EEEE, MMMM d')).toBe('Sunday, March 14');
  });
});

describe('getEditableDates', () => {
  it('includes yesterday at 09:59', () => {
    expect(getEditableDates('2027-01-01', '09:59')).toEqual(['2027-01-01', '2026-12-31']);
  });

  it('closes yesterday at 10:00', () => {
    expect(getEditableDates('2027-01-01', '10:00')).toEqual(['2027-01-01']);
  });
});

describe('getMonthStart', () => {
  it.each([
    ['2027-01-31', 0, '2027-01-01'],
    ['2027-01-31', 1, '2027-02-01'],
    ['2027-01-15', -1, '2026-12-01'],
  ])('moves %s by %i months to %s', (date, monthOffset, expected) => {
    expect(getMonthStart(date, monthOffset)).toBe(expected);
  });
});
