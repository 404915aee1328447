import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {ProgressBar} from '../../components/ProgressBar';
import {RATING_RANGE} from '../../domain/limits';
import type {Observation} from '../../domain/observation';

const SIDES = ['met', 'unmet'] as const;

export function ObservationCard({observation}: {observation: Observation}): ReactElement {
  const {t} = useTranslation();
  const key = `seasons.review.observation.${observation.factor}` as const;
  return (
    <Card>
      <CardHeader icon="idea" iconColor="yellow" title={t('seasons.review.observation.title')} />
      <AppText variant="lead">{t(`${key}.sentence`)}</AppText>
      {SIDES.map(side => {
        const {dayCount, averageRating} = observation[side];
        const label = t('seasons.review.observation.side', {
          name: t(`${key}.${side}`),
          days: t('common.dayCount', {count: dayCount}),
        });
        return (
          <View key={side} className="gap-1.5">
            <View className="flex-row gap-3">
              <AppText tone="secondary" className="flex-1">
                {label}
              </AppText>
              <AppText variant="label">{averageRating.toFixed(1)}</AppText>
            </View>
            <ProgressBar
              label={label}
              progress={averageRating / RATING_RANGE.max}
              color={side === 'met' ? 'score' : 'control'}
            />
          </View>
        );
      })}
      <AppText variant="caption" tone="secondary">
        {t('seasons.review.observation.footnote')}
      </AppText>
    </Card>
  );
}
