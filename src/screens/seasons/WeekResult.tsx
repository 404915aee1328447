import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ScoreRing} from '../../components/ScoreRing';
import {formatScore} from '../../domain/score';
import type {WeekComparison} from '../../domain/weeklyReview';
import {DIRECTION_STYLES, getDirection} from '../progress/direction';

/** A finished week's score, and how it compares with the week before. */
export function WeekResult({score, change}: Omit<WeekComparison, 'days'>): ReactElement {
  const {t} = useTranslation();
  const direction = getDirection(change ?? 0);
  return (
    <View className="flex-row items-center gap-4">
      <ScoreRing
        score={score}
        size={84}
        label={t('seasons.review.score', {score: formatScore(score)})}>
        <AppText variant="subtitle">{formatScore(score)}</AppText>
      </ScoreRing>
      <View className="flex-1 gap-0.5">
        <AppText variant="heading">
          {t(`seasons.review.headlines.${change === null ? 'first' : direction}`)}
        </AppText>
        {change !== null && (
          <AppText tone={DIRECTION_STYLES[direction].color}>
            {t(`seasons.review.${direction}`, {amount: Math.abs(change)})}
          </AppText>
        )}
      </View>
    </View>
  );
}
