import {type BadgeThreshold, listEarnedThresholds} from '../../domain/badges';
import {useRecords} from '../records/useRecords';

/** Lists the badges that a habit has earned, lowest first. */
export function useEarnedThresholds(itemId: string): BadgeThreshold[] {
  return useRecords(records => listEarnedThresholds(records, itemId));
}
