import type {LocalDate} from '../models/calendar';
import type {DailyContent} from '../models/content';

/** Returns the content of `date`, or else the most recent earlier day. `days` ascend by date. */
export function findContentDay(
  days: readonly DailyContent[],
  date: LocalDate,
): DailyContent | undefined {
  return days.filter(day => day.date <= date).pop();
}

/** Returns the days to cache: `fetchedDays`, after one fallback day when they lack `today`. */
export function mergeContentDays(
  cachedDays: readonly DailyContent[],
  fetchedDays: DailyContent[],
  today: LocalDate,
): DailyContent[] {
  const fallbackDay = findContentDay(cachedDays, today);
  return fallbackDay && !findContentDay(fetchedDays, today)
    ? [fallbackDay, ...fetchedDays]
    : fetchedDays;
}
