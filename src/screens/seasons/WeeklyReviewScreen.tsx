import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {addDaysToDate, DAYS_PER_WEEK} from '../../domain/calendar';
import {getLastWeekStart} from '../../domain/weeklyReview';
import {useScoringRange} from '../../hooks/progress/useScores';
import {useWeeklyReview} from '../../hooks/seasons/useWeeklyReview';
import {PeriodPager} from '../progress/PeriodPager';
import {WeekStrip} from '../progress/WeekStrip';
import {formatDateRange} from './formatDates';
import {ObservationCard} from './ObservationCard';
import {ReviewHighlights} from './ReviewHighlights';
import {WeekResult} from './WeekResult';

export function WeeklyReviewScreen(): ReactElement {
  const {t} = useTranslation();
  const {startDate, today} = useScoringRange();
  const lastWeekStart = getLastWeekStart(today);
  const [weekStart, setWeekStart] = useState(lastWeekStart);
  const review = useWeeklyReview(weekStart);
  const hasActivity = review.checkInCount > 0 || Boolean(review.score);

  return (
    <Screen glow="lime" header={<ScreenHeader title={t('seasons.review.title')} />}>
      <Card isHighlighted>
        <PeriodPager
          title={formatDateRange({
            startDate: weekStart,
            endDate: addDaysToDate(weekStart, DAYS_PER_WEEK - 1),
          })}
          previous={{
            label: t('seasons.review.previous'),
            isAvailable: weekStart > startDate,
            onPress: () => setWeekStart(addDaysToDate(weekStart, -DAYS_PER_WEEK)),
          }}
          next={{
            label: t('seasons.review.next'),
            isAvailable: weekStart < lastWeekStart,
            onPress: () => setWeekStart(addDaysToDate(weekStart, DAYS_PER_WEEK)),
          }}
        />
        {hasActivity && <WeekResult score={review.score} change={review.change} />}
        <WeekStrip days={review.days} />
      </Card>
      {hasActivity ? (
        <>
          <ReviewHighlights review={review} />
          {review.observation && <ObservationCard observation={review.observation} />}
        </>
      ) : (
        <EmptyState
          illustration="away"
          title={t('seasons.review.empty.title')}
          message={t('seasons.review.empty.message')}
        />
      )}
    </Screen>
  );
}
