import {useCallback, useEffect} from 'react';
import {
  type BadgeKindParts,
  type BadgeThreshold,
  CHECK_IN_SUBJECT,
  getNextBadge,
  listEarnedThresholds,
  type NextBadge,
  parseBadgeKind,
} from '../../domain/badges';
import {countCurrentCheckInStreak, countCurrentHabitStreak} from '../../domain/streak';
import {useToday} from '../clock/useClock';
import {useStoredValue} from '../preferences/useStoredValue';
import {useRecords} from '../records/useRecords';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';
import {useUserScope} from '../session/useUserScope';
import {useHasFullHistory} from '../sync/useSyncStatus';
import {UNCELEBRATED_KINDS_NAME, watchBadges} from './badgeWatcher';

/** Awards badges for as long as the calling component is mounted. */
export function useBadgeAwards(): void {
  const {recordStore, valueStore} = useUserScope();
  const {clock} = useServices();
  const writeRecords = useWriteRecords();
  const today = useToday();
  const hasFullHistory = useHasFullHistory();
  useEffect(
    () => watchBadges({recordStore, valueStore, writeRecords, clock, today, hasFullHistory}),
    [recordStore, valueStore, writeRecords, clock, today, hasFullHistory],
  );
}

interface UncelebratedBadges {
  /** Oldest first, so the last badge of a subject is its highest. */
  badges: BadgeKindParts[];
  markCelebrated: (subject: string) => void;
}

export function useUncelebratedBadges(): UncelebratedBadges {
  const [kinds, setKinds] = useStoredValue<string[]>(UNCELEBRATED_KINDS_NAME);
  return {
    badges: (kinds ?? []).flatMap(kind => parseBadgeKind(kind) ?? []),
    markCelebrated: useCallback(
      subject => setKinds(kinds?.filter(kind => parseBadgeKind(kind)?.subject !== subject)),
      [kinds, setKinds],
    ),
  };
}

/** Returns the badge that the subject's current streak reaches next, or null if none is left. */
export function useNextBadge(subject: string): NextBadge | null {
  const today = useToday();
  return useRecords(records => {
    const item = records.get('routineItems', subject);
    const currentStreak = item
      ? countCurrentHabitStreak(records, {...item, id: subject}, today)
      : countCurrentCheckInStreak(records, today);
    return getNextBadge(records, subject, currentStreak);
  });
}

interface EarnedBadges {
  checkInThresholds: BadgeThreshold[];
  habits: {id: string; title: string; thresholds: BadgeThreshold[]}[];
}

/** Lists every current habit, and the deleted ones that earned a badge. */
export function useEarnedBadges(): EarnedBadges {
  return useRecords(records => ({
    checkInThresholds: listEarnedThresholds(records, CHECK_IN_SUBJECT),
    habits: records.list('routineItems').flatMap(({id, title, archivedOn}) => {
      const thresholds = listEarnedThresholds(records, id);
      return archivedOn === null || thresholds.length > 0 ? {id, title, thresholds} : [];
    }),
  }));
}
