import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import type {WeeklyReview} from '../../domain/weeklyReview';
import {useAreaNames} from '../shared/useAreaNames';

const AREA_RANKS = ['strongest', 'weakest'] as const;

export function ReviewHighlights({review}: {review: WeeklyReview}): ReactElement {
  const {t} = useTranslation();
  const areaNames = useAreaNames();
  const {checkInCount, areas, bestHabit, goals} = review;
  return (
    <Card spacing="rows">
      <ListRow
        icon="streak"
        iconColor="lime"
        title={t('seasons.review.checkIns')}
        value={t('common.dayCount', {count: checkInCount})}
      />
      {areas &&
        AREA_RANKS.map(rank => (
          <ListRow
            key={rank}
            icon={areas[rank].area}
            iconColor={areas[rank].area}
            title={t(`seasons.review.${rank}`)}
            subtitle={areaNames[areas[rank].area]}
            value={t('seasons.review.average', {average: areas[rank].average.toFixed(1)})}
          />
        ))}
      {bestHabit && (
        <ListRow
          icon="routine"
          title={t('seasons.review.bestHabit')}
          subtitle={bestHabit.title}
          value={t('seasons.review.habitDays', {...bestHabit})}
        />
      )}
      {goals && (
        <ListRow
          icon="trophy"
          iconColor="yellow"
          title={t('seasons.review.goals')}
          subtitle={t('seasons.review.goalsHint')}
          value={t('seasons.review.goalCount', {...goals})}
        />
      )}
    </Card>
  );
}
