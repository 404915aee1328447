import type {AthleteProfile} from '../models/account';
import type {LocalDate, LocalTime} from '../models/calendar';
import type {RecordReader} from '../models/records';
import {isAwayDate} from './away';
import {addDaysToDate, listDates} from './calendar';

/** At two reminders a day, this stays below the 64 pending notifications that iOS keeps. */
const PLANNED_DAY_COUNT = 24;

/** A night reminder before this time belongs to the evening of the preceding date. */
const NIGHT_END_TIME: LocalTime = '05:00';

export type ReminderTimes = Pick<AthleteProfile, 'morningReminder' | 'nightReminder'>;

export interface PlannedReminder {
  kind: 'morning' | 'night';
  date: LocalDate;
  time: LocalTime;
}

function planDay(records: RecordReader, times: ReminderTimes, date: LocalDate): PlannedReminder[] {
  if (isAwayDate(records, date)) {
    return [];
  }
  const morning: PlannedReminder = {kind: 'morning', date, time: times.morningReminder};
  if (records.get('checkIns', date)) {
    return [morning];
  }
  const nightDate = times.nightReminder < NIGHT_END_TIME ? addDaysToDate(date, 1) : date;
  return [morning, {kind: 'night', date: nightDate, time: times.nightReminder}];
}

/** Lists the reminders that are due after `now`, which is the phone's own date and time. */
export function planReminders(
  records: RecordReader,
  times: ReminderTimes,
  now: {date: LocalDate; time: LocalTime},
): PlannedReminder[] {
  // Yesterday's night reminder is still ahead when it is set for after midnight.
  return listDates(addDaysToDate(now.date, -1), addDaysToDate(now.date, PLANNED_DAY_COUNT - 1))
    .flatMap(date => planDay(records, times, date))
    .filter(({date, time}) => date > now.date || (date === now.date && time > now.time));
}
