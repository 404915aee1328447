import type {RecordReader} from '../models/records';

export const BADGE_THRESHOLDS = [3, 7, 30, 100] as const;
export type BadgeThreshold = (typeof BADGE_THRESHOLDS)[number];

/** The subject of check-in badges. A habit badge's subject is the id of its routine item. */
export const CHECK_IN_SUBJECT = 'checkIn';

export interface BadgeKindParts {
  subject: string;
  threshold: BadgeThreshold;
}

export interface NextBadge {
  threshold: BadgeThreshold;
  remainingDayCount: number;
}

/** Spells a badge's kind, such as "checkIn:7". It is also the record's id, so each is earned once. */
function formatBadgeKind(subject: string, threshold: BadgeThreshold): string {
  return `${subject}:${threshold}`;
}

/** Returns null for a kind that `formatBadgeKind` cannot produce. */
export function parseBadgeKind(kind: string): BadgeKindParts | null {
  const [subject = ''] = kind.split(':');
  const threshold = BADGE_THRESHOLDS.find(value => formatBadgeKind(subject, value) === kind);
  return subject && threshold ? {subject, threshold} : null;
}

/** Lists the badges that `subject` holds, lowest first. */
export function listEarnedThresholds(reader: RecordReader, subject: string): BadgeThreshold[] {
  return BADGE_THRESHOLDS.filter(threshold =>
    reader.get('badges', formatBadgeKind(subject, threshold)),
  );
}

function listUnearnedThresholds(reader: RecordReader, subject: string): BadgeThreshold[] {
  return BADGE_THRESHOLDS.filter(
    threshold => !reader.get('badges', formatBadgeKind(subject, threshold)),
  );
}

/** Lists the kinds that `bestStreak` earns and that are not yet held, lowest first. */
export function listNewBadgeKinds(
  reader: RecordReader,
  subject: string,
  bestStreak: number,
): string[] {
  return listUnearnedThresholds(reader, subject)
    .filter(threshold => threshold <= bestStreak)
    .map(threshold => formatBadgeKind(subject, threshold));
}

/** Returns the lowest badge above `currentStreak` that is not yet held, or null if none is left. */
export function getNextBadge(
  reader: RecordReader,
  subject: string,
  currentStreak: number,
): NextBadge | null {
  const threshold = listUnearnedThresholds(reader, subject).find(value => value > currentStreak);
  return threshold ? {threshold, remainingDayCount: threshold - currentStreak} : null;
}
