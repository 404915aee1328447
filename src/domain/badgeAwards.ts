import type {LocalDate} from '../models/calendar';
import type {RecordReader} from '../models/records';
import {CHECK_IN_SUBJECT, getNextBadge, listNewBadgeKinds} from './badges';
import {
  calculateCheckInStreak,
  calculateHabitStreak,
  countCurrentCheckInStreak,
  countCurrentHabitStreak,
} from './streak';

function listKinds(reader: RecordReader, subject: string, countStreak: () => number): string[] {
  const hasBadgeLeft = getNextBadge(reader, subject, 0) !== null;
  return hasBadgeLeft ? listNewBadgeKinds(reader, subject, countStreak()) : [];
}

/**
 * Lists the badges that the current streaks earn and that are not yet held. A subject that holds
 * every badge is skipped, so this reads about 100 days of each at most.
 */
export function listKindsFromCurrentStreaks(reader: RecordReader, today: LocalDate): string[] {
  return [
    ...listKinds(reader, CHECK_IN_SUBJECT, () => countCurrentCheckInStreak(reader, today)),
    ...reader
      .list('routineItems')
      .filter(item => item.archivedOn === null)
      .flatMap(item =>
        listKinds(reader, item.id, () => countCurrentHabitStreak(reader, item, today)),
      ),
  ];
}

/** Lists the badges that any streak has ever earned and that are not yet held. Reads all history. */
export function listKindsFromBestStreaks(reader: RecordReader, today: LocalDate): string[] {
  return [
    ...listKinds(reader, CHECK_IN_SUBJECT, () => calculateCheckInStreak(reader, today).bestStreak),
    ...reader
      .list('routineItems')
      .flatMap(item =>
        listKinds(reader, item.id, () => calculateHabitStreak(reader, item, today).bestStreak),
      ),
  ];
}
