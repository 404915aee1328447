import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BadgeArtwork} from '../../components/BadgeArtwork';
import type {BadgeThreshold} from '../../domain/badges';

interface HabitBadgeProps {
  threshold: BadgeThreshold;
  isEarned: boolean;
  size: number;
}

export function HabitBadge({threshold, isEarned, size}: HabitBadgeProps): ReactElement {
  const {t} = useTranslation();
  const label = t(isEarned ? 'routines.stats.earned' : 'routines.stats.unearned', {
    count: threshold,
  });
  return (
    <View role="img" accessible aria-label={label}>
      <BadgeArtwork variant="habit" threshold={threshold} isEarned={isEarned} size={size} />
    </View>
  );
}
