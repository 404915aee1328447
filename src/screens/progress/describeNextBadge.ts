import type {TFunction} from 'i18next';
import type {NextBadge} from '../../domain/badges';

export function describeNextBadge(t: TFunction, nextBadge: NextBadge | null): string {
  return nextBadge
    ? t('progress.badges.untilNext', {count: nextBadge.remainingDayCount})
    : t('progress.badges.allEarned');
}
