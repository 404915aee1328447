import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {ListScreen} from '../../components/ListScreen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {getGoalStatus} from '../../domain/goalProgress';
import {listPastGoals} from '../../domain/goalTree';
import {useProfile} from '../../hooks/account/useAccount';
import {useToday} from '../../hooks/clock/useClock';
import {useGoalTree} from '../../hooks/goals/useGoalTree';
import {GoalCard} from './GoalCard';
import {useProgressSheet} from './useProgressSheet';

const FILTERS = ['all', 'done', 'dropped'] as const;

export function PastGoalsScreen(): ReactElement {
  const {t} = useTranslation();
  const {level} = useProfile();
  const today = useToday();
  const tree = useGoalTree();
  const pastGoals = useMemo(() => listPastGoals(tree, level, today), [tree, level, today]);
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const {openProgressSheet, progressSheet} = useProgressSheet(tree);

  return (
    <ListScreen
      glow="turquoise"
      header={<ScreenHeader title={t('goals.past.title')} />}
      overlay={progressSheet}
      data={pastGoals.filter(goal => filter === 'all' || getGoalStatus(goal) === filter)}
      keyExtractor={goal => goal.id}
      renderItem={({item}) => <GoalCard goal={item} onUpdateProgress={openProgressSheet} />}
      ListHeaderComponent={
        <SegmentedControl
          label={t('goals.past.filter')}
          options={FILTERS.map(value => ({value, label: t(`goals.past.filters.${value}`)}))}
          value={filter}
          onChange={setFilter}
        />
      }
      ListEmptyComponent={
        <EmptyState illustration="goals" message={t(`goals.past.empty.${filter}`)} />
      }
    />
  );
}
