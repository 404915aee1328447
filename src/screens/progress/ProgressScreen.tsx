import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {StatTile} from '../../components/StatTile';
import {TrendChart} from '../../components/TrendChart';
import {TREND_DAY_COUNT} from '../../domain/areaTrend';
import {getWeekStart, listDatesEndingOn} from '../../domain/calendar';
import {roundToTenths} from '../../domain/decimal';
import {formatScore} from '../../domain/score';
import {useCheckInStreak} from '../../hooks/checkIn/useCheckInStreak';
import {useBestCheckInStreak} from '../../hooks/progress/useBestCheckInStreak';
import {useDaySummaries, useScoringRange, useWeeklyScore} from '../../hooks/progress/useScores';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {useHasFullHistory} from '../../hooks/sync/useSyncStatus';
import type {LocalDate} from '../../models/calendar';
import {TimeAwayRow} from '../seasons/TimeAwayRow';
import {AreaTrendsCard} from './AreaTrendsCard';
import {BadgeShelf} from './BadgeShelf';
import {HeatMapCard} from './HeatMapCard';

export function ProgressScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {startDate, today} = useScoringRange();
  const hasFullHistory = useHasFullHistory();
  const week = useWeeklyScore(today);
  const currentStreak = useCheckInStreak();
  const bestStreak = useBestCheckInStreak();
  const days = useDaySummaries(listDatesEndingOn(today, TREND_DAY_COUNT));
  const todayScore = days.find(day => day.date === today)?.score ?? null;
  const hasStarted = bestStreak > 0 || days.some(day => day.score);
  const hasFinishedWeek = startDate < getWeekStart(today);

  function openDay(date: LocalDate): void {
    navigation.navigate('DayDetail', {date: date < startDate ? startDate : date});
  }

  return (
    <Screen header={<ScreenHeader title={t('progress.title')} />} {...usePullToRefresh()}>
      {!hasFullHistory && <Banner icon="sync" message={t('progress.downloading')} />}
      <View className="flex-row gap-2">
        <StatTile label={t('progress.stats.week')} value={formatScore(week.score)} />
        <StatTile label={t('progress.stats.streak')} value={currentStreak} />
        <StatTile label={t('progress.stats.best')} value={bestStreak} />
      </View>
      {hasStarted || !hasFullHistory ? (
        <>
          <Card>
            <CardHeader
              title={t('progress.trend.title')}
              detail={t('progress.trend.today', {score: formatScore(todayScore)})}
            />
            <TrendChart
              days={days.map(day => ({...day, score: day.score && roundToTenths(day.score)}))}
              onPressDay={openDay}
            />
          </Card>
          <HeatMapCard onPressDay={openDay} />
          <AreaTrendsCard />
        </>
      ) : (
        <Card>
          <EmptyState
            isCompact
            illustration="athlete"
            title={t('progress.empty.title')}
            message={t('progress.empty.message')}
            action={{label: t('progress.empty.action'), onPress: () => navigation.goBack()}}
          />
        </Card>
      )}
      <BadgeShelf />
      <Card spacing="rows">
        {hasFinishedWeek && (
          <ListRow
            icon="chart"
            iconColor="lime"
            title={t('seasons.review.title')}
            subtitle={t('seasons.review.rowHint')}
            onPress={() => navigation.navigate('WeeklyReview')}
          />
        )}
        <TimeAwayRow />
      </Card>
    </Screen>
  );
}
