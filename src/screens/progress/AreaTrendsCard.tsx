import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Icon} from '../../components/Icon';
import {type AreaTrend, listAreaTrends} from '../../domain/areaTrend';
import {RATING_RANGE} from '../../domain/limits';
import {useToday} from '../../hooks/clock/useClock';
import {useRecords} from '../../hooks/records/useRecords';
import {useTheme} from '../../theme/useTheme';
import {useAreaNames} from '../shared/useAreaNames';
import {DIRECTION_STYLES, getDirection} from './direction';

function ChangeMark({change}: {change: number}): ReactElement {
  const {icon, color} = DIRECTION_STYLES[getDirection(change)];
  return (
    <View className="min-w-10 flex-row items-center justify-end">
      <Icon name={icon} size={14} color={color} />
      {change !== 0 && (
        <AppText variant="caption" weight="medium" tone={color}>
          {Math.abs(change).toFixed(1)}
        </AppText>
      )}
    </View>
  );
}

function AreaTrendRow({area, ratings, average, change}: AreaTrend): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const name = useAreaNames()[area];
  const summary = t('progress.areas.summary', {name, average});
  const comparison =
    change !== null && t(`progress.areas.${getDirection(change)}`, {amount: Math.abs(change)});

  return (
    <View
      role="img"
      accessible
      aria-label={comparison ? `${summary}, ${comparison}` : summary}
      className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon name={area} size={18} color={area} isFilled />
        <AppText variant="label" className="flex-1">
          {name}
        </AppText>
        {change !== null && <ChangeMark change={change} />}
        <AppText variant="heading" className="min-w-7 text-right">
          {average.toFixed(1)}
        </AppText>
      </View>
      <View className="h-8 flex-row gap-1">
        {ratings.map((rating, index) => (
          <View key={index} className="flex-1 justify-end overflow-hidden rounded-md bg-track">
            <View
              className="rounded-md"
              style={{
                height: `${((rating ?? 0) / RATING_RANGE.max) * 100}%`,
                backgroundColor: colors[area],
              }}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

export function AreaTrendsCard(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const trends = useRecords(records => listAreaTrends(records, today));

  return (
    <Card>
      <CardHeader title={t('progress.areas.title')} detail={t('progress.areas.detail')} />
      {trends.map(trend => (
        <AreaTrendRow key={trend.area} {...trend} />
      ))}
      {trends.length === 0 && <AppText tone="secondary">{t('progress.areas.empty')}</AppText>}
      {trends.some(trend => trend.change !== null) && (
        <AppText variant="caption" tone="secondary">
          {t('progress.areas.footnote')}
        </AppText>
      )}
    </Card>
  );
}
