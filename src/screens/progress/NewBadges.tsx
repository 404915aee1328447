import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {BadgeArtwork} from '../../components/BadgeArtwork';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {type BadgeThreshold, CHECK_IN_SUBJECT} from '../../domain/badges';
import {useNextBadge, useUncelebratedBadges} from '../../hooks/progress/useBadges';
import {describeNextBadge} from './describeNextBadge';

/** Returns the check-in badge that awaited its celebration, which then gets no other. */
function useCelebratedThreshold(): BadgeThreshold | undefined {
  const {badges, markCelebrated} = useUncelebratedBadges();
  const newThreshold = badges.filter(badge => badge.subject === CHECK_IN_SUBJECT).pop()?.threshold;
  const [celebratedThreshold, setCelebratedThreshold] = useState(newThreshold);
  useEffect(() => {
    if (newThreshold) {
      setCelebratedThreshold(newThreshold);
      markCelebrated(CHECK_IN_SUBJECT);
    }
  }, [newThreshold, markCelebrated]);
  return celebratedThreshold;
}

/** Shows the badge that the check-in just earned, or else how far away the next one is. */
export function NewBadges(): ReactElement | null {
  const {t} = useTranslation();
  const threshold = useCelebratedThreshold();
  const nextBadge = useNextBadge(CHECK_IN_SUBJECT);

  if (threshold) {
    return (
      <Card spacing="rows" isHighlighted>
        <ListRow
          leading={<BadgeArtwork threshold={threshold} size={64} />}
          title={t('progress.badges.new', {count: threshold})}
          subtitle={describeNextBadge(t, nextBadge)}
        />
      </Card>
    );
  }
  return (
    nextBadge && (
      <Card spacing="rows">
        <ListRow
          leading={<BadgeArtwork threshold={nextBadge.threshold} isEarned={false} size={52} />}
          title={t('progress.badges.next', {count: nextBadge.threshold})}
          subtitle={t('progress.badges.remaining', {count: nextBadge.remainingDayCount})}
        />
      </Card>
    )
  );
}
