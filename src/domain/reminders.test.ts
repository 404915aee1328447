import {createRecordReader} from '../../test/createRecordReader';
import {createCheckIn, TODAY} from '../../test/factories';
import {planReminders} from './reminders';

const TIMES = {morningReminder: '07:00', nightReminder: '20:30'};
const NO_RECORDS = createRecordReader({});

it('plans two reminders a day for 24 days', () => {
  const plan = planReminders(NO_RECORDS, TIMES, {date: TODAY, time: '06:00'});

  expect(plan).toHaveLength(48);
  expect(plan[0]).toEqual({kind: 'morning', date: TODAY, time: '07:00'});
  expect(plan[47]).toEqual({kind: 'night', date: '2027-02-07', time: '20:30'});
});

it('omits reminders whose time has passed', () => {
  const plan = planReminders(NO_RECORDS, TIMES, {date: TODAY, time: '07:00'});

  expect(plan[0]).toEqual({kind: 'night', date: TODAY, time: '20:30'});
});

it('omits tonight’s reminder after a check-in at 18:00, and keeps tomorrow’s', () => {
  const records = createRecordReader({checkIns: {[TODAY]: createCheckIn()}});

  const plan = planReminders(records, TIMES, {date: TODAY, time: '18:00'});

  expect(plan.slice(0, 2)).toEqual([
    {kind: 'morning', date: '2027-01-16', time: '07:00'},
    {kind: 'night', date: '2027-01-16', time: '20:30'},
  ]);
});

it('plans nothing on days of time away', () => {
  const records = createRecordReader({
    awayPeriods: {trip: {startDate: TODAY, endDate: '2027-01-17'}},
  });

  const plan = planReminders(records, TIMES, {date: TODAY, time: '06:00'});

  expect(plan[0]).toEqual({kind: 'morning', date: '2027-01-18', time: '07:00'});
});

describe('with a night reminder after midnight', () => {
  const times = {...TIMES, nightReminder: '00:30'};
  const now = {date: '2027-01-16', time: '00:10'};

  it('keeps the reminder for the day that just ended', () => {
    expect(planReminders(NO_RECORDS, times, now)[0]).toMatchObject({date: now.date, time: '00:30'});
  });

  it('omits it when that day is checked in', () => {
    const records = createRecordReader({checkIns: {[TODAY]: createCheckIn()}});

    expect(planReminders(records, times, now)[0]).toMatchObject({date: now.date, time: '07:00'});
  });
});
