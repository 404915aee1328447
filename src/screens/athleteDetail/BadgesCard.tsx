import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {BadgeArtwork} from '../../components/BadgeArtwork';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import type {BadgeThreshold} from '../../domain/badges';
import type {AthleteDetail} from '../../models/reports';

export function BadgesCard({badges}: Pick<AthleteDetail, 'badges'>): ReactElement | null {
  const {t} = useTranslation();
  if (badges.length === 0) {
    return null;
  }
  return (
    <Card>
      <CardHeader title={t('roster.badges.title')} />
      <View className="flex-row flex-wrap gap-y-3">
        {badges.map(({type, days, count}) => (
          <View key={`${type}:${days}`} accessible className="min-w-[25%] items-center">
            <BadgeArtwork threshold={days as BadgeThreshold} variant={type} size={56} />
            <AppText variant="caption" weight="semibold">
              {t('common.dayCount', {count: days})}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {type === 'habit' ? t('roster.badges.habit', {count}) : t('roster.badges.checkIn')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
