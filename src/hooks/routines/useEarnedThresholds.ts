import {BADGE_THRESHOLDS, type BadgeThreshold, formatBadgeKind} from '../../domain/badges';
import {useRecords} from '../records/useRecords';

/** Lists the badges that a habit has earned, lowest first. */
export function useEarnedThresholds(itemId: string): BadgeThreshold[] {
  return useRecords(records =>
    BADGE_THRESHOLDS.filter(threshold => records.get('badges', formatBadgeKind(itemId, threshold))),
  );
}
