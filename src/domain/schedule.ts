import type {LocalDate} from '../models/calendar';
import type {RoutineSchedule} from '../models/records';
import {getIsoWeekday} from './calendar';

/** A routine or training item. `schedules` is in ascending order of `effectiveFrom`. */
export interface ScheduledItem<Schedule extends RoutineSchedule = RoutineSchedule> {
  archivedOn: LocalDate | null;
  schedules: readonly Schedule[];
}

/** Returns the schedule in effect on `date`, or undefined if the item does not exist on it. */
export function getSchedule<Schedule extends RoutineSchedule>(
  item: ScheduledItem<Schedule>,
  date: LocalDate,
): Schedule | undefined {
  if (item.archivedOn !== null && date >= item.archivedOn) {
    return undefined;
  }
  return item.schedules.filter(schedule => schedule.effectiveFrom <= date).pop();
}

/** Returns the schedule in effect on `date` if it includes that weekday, otherwise undefined. */
export function getDueSchedule<Schedule extends RoutineSchedule>(
  item: ScheduledItem<Schedule>,
  date: LocalDate,
): Schedule | undefined {
  const schedule = getSchedule(item, date);
  return schedule?.weekdays.includes(getIsoWeekday(date)) ? schedule : undefined;
}

/** An item exists from its first schedule until the day before `archivedOn`. */
export function doesItemExist(item: ScheduledItem, date: LocalDate): boolean {
  return getSchedule(item, date) !== undefined;
}

export function isItemDue(item: ScheduledItem, date: LocalDate): boolean {
  return getDueSchedule(item, date) !== undefined;
}

/**
 * Returns `schedules` with `change` in effect from its `effectiveFrom`, which callers set to today.
 * Earlier entries stay, so past scores stay. An entry of the same or a later date is replaced.
 */
export function applyScheduleChange<Schedule extends RoutineSchedule>(
  schedules: readonly Schedule[],
  change: Schedule,
): Schedule[] {
  const earlierSchedules = schedules.filter(
    schedule => schedule.effectiveFrom < change.effectiveFrom,
  );
  const previousSchedule = earlierSchedules[earlierSchedules.length - 1];
  // Saving an unchanged schedule must not use up the item's limited number of entries.
  return previousSchedule && hasSameSettings(previousSchedule, change)
    ? earlierSchedules
    : [...earlierSchedules, change];
}

type AnySchedule = RoutineSchedule & {dailyTarget?: number};

function hasSameSettings(first: AnySchedule, second: AnySchedule): boolean {
  return (
    first.dailyTarget === second.dailyTarget &&
    first.weekdays.length === second.weekdays.length &&
    first.weekdays.every(weekday => second.weekdays.includes(weekday))
  );
}
