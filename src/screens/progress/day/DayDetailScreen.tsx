import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {DayStatusPill} from '../../../components/DayStatusPill';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {addDaysToDate} from '../../../domain/calendar';
import {formatDate} from '../../../domain/dateFormats';
import {formatScore} from '../../../domain/score';
import {useDailyScore, useDaySummaries, useScoringRange} from '../../../hooks/progress/useScores';
import {useRecord} from '../../../hooks/records/useRecords';
import type {LocalDate} from '../../../models/calendar';
import {PeriodPager} from '../PeriodPager';
import {describeScoreParts, ScoreDial} from '../ScoreDial';
import {CheckInPoints} from './CheckInPoints';
import {FuelPoints, RoutinePoints, TrainingPoints} from './HabitPoints';

export function DayDetailScreen({route}: StaticScreenProps<{date: LocalDate}>): ReactElement {
  const {t} = useTranslation();
  const {startDate, today} = useScoringRange();
  const [date, setDate] = useState(route.params.date);
  const dailyScore = useDailyScore(date);
  const [summary] = useDaySummaries([date]);
  const status = useRecord('dayStatuses', date)?.status;
  const isToday = date === today;

  const pager = (
    <PeriodPager
      title={isToday ? t('common.today') : formatDate(date, 'shortWithWeekdayAndYear')}
      previous={{
        label: t('progress.day.previous'),
        isAvailable: date > startDate,
        onPress: () => setDate(addDaysToDate(date, -1)),
      }}
      next={{
        label: t('progress.day.next'),
        isAvailable: date < today,
        onPress: () => setDate(addDaysToDate(date, 1)),
      }}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('progress.day.title')} />}>
      <Card isHighlighted>
        {pager}
        <View
          role="img"
          accessible
          aria-label={t('progress.day.summary', {
            score: formatScore(dailyScore.score),
            parts: describeScoreParts(t, dailyScore),
          })}>
          <ScoreDial dailyScore={dailyScore} caption={t('progress.day.caption')} />
        </View>
        {status && <DayStatusPill status={status} />}
      </Card>
      {summary?.state === 'away' && (
        <Banner icon="away" message={t(isToday ? 'progress.day.awayToday' : 'progress.day.away')} />
      )}
      <CheckInPoints date={date} part={dailyScore.checkIn} />
      <RoutinePoints date={date} part={dailyScore.routines} />
      <TrainingPoints date={date} part={dailyScore.training} />
      <FuelPoints date={date} part={dailyScore.fuel} />
    </Screen>
  );
}
