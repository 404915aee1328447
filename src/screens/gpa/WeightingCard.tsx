import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Pill} from '../../components/Pill';
import {COURSE_TYPE_BONUSES, COURSE_TYPES} from '../../domain/gpa';

export function WeightingCard(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card>
      <CardHeader icon="idea" iconColor="yellow" title={t('gpa.weighting.title')} />
      <AppText>{t('gpa.weighting.points')}</AppText>
      <AppText>{t('gpa.weighting.bonus')}</AppText>
      <View className="flex-row flex-wrap gap-2">
        {COURSE_TYPES.filter(type => COURSE_TYPE_BONUSES[type] > 0).map(type => (
          <Pill
            key={type}
            tone="accent"
            label={`${t(`gpa.types.${type}`)} +${COURSE_TYPE_BONUSES[type].toFixed(1)}`}
          />
        ))}
      </View>
      <AppText variant="caption" tone="secondary">
        {t('gpa.weighting.note')}
      </AppText>
    </Card>
  );
}
