import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {DAY_STATUS_ICONS} from '../../components/DayStatusPill';
import {Divider} from '../../components/Divider';
import {TrendChart} from '../../components/TrendChart';
import {formatDate} from '../../domain/dateFormats';
import {formatScore} from '../../domain/score';
import {useToday} from '../../hooks/clock/useClock';
import type {AthleteDetail} from '../../models/reports';
import {roundScore} from '../roster/athleteText';
import {StatusLine} from '../roster/StatusLine';
import {useFormatAge} from './useFormatAge';

export function TrendCard({athlete}: {athlete: AthleteDetail}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const formatAge = useFormatAge();
  const {days, lastSyncedAt} = athlete;
  const lastDay = days[days.length - 1];
  const todayScore = lastDay && lastDay.date >= today ? lastDay.score : null;
  return (
    <Card>
      <CardHeader
        title={t('roster.detail.trend')}
        detail={
          todayScore === null
            ? undefined
            : t('roster.detail.todayScore', {score: formatScore(todayScore)})
        }
      />
      <TrendChart days={days.map(day => ({...day, score: roundScore(day.score)}))} />
      <Divider />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {days.map(
          ({date, status}) =>
            status && (
              <StatusLine
                key={date}
                icon={DAY_STATUS_ICONS[status]}
                iconColor="accent"
                text={t('roster.detail.dayStatus', {
                  status: t(`seasons.statuses.${status}`),
                  date: formatDate(date, 'shortWithWeekday'),
                })}
              />
            ),
        )}
        <StatusLine
          icon="sync"
          iconColor="secondary"
          text={
            lastSyncedAt
              ? t('roster.detail.lastSync', {age: formatAge(lastSyncedAt)})
              : t('roster.detail.neverSynced')
          }
        />
      </View>
    </Card>
  );
}
