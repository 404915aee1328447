import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {HomeHeader} from '../../components/HomeHeader';
import {ListRow} from '../../components/ListRow';
import {ListScreen} from '../../components/ListScreen';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {canAddChild, listCurrentRows, listPastGoals} from '../../domain/goalTree';
import {isGpaVisible} from '../../domain/levels';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useGoalTree} from '../../hooks/goals/useGoalTree';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {useSyncStatus} from '../../hooks/sync/useSyncStatus';
import {ReadOnlyBanner} from '../billing/ReadOnlyBanner';
import {GpaCard} from '../gpa/GpaCard';
import {GoalCard} from './GoalCard';
import {useProgressSheet} from './useProgressSheet';

function EmptyGoals({onFindGoal}: {onFindGoal: () => void}): ReactElement {
  const {t} = useTranslation();
  const isDownloading = useSyncStatus().downloadProgress !== null;
  if (isDownloading) {
    return (
      <SkeletonGroup>
        <Skeleton height={220} />
        <Skeleton height={140} />
      </SkeletonGroup>
    );
  }
  return (
    <Card isHighlighted>
      <EmptyState
        illustration="goals"
        title={t('goals.empty.title')}
        message={t('goals.empty.message')}
        action={{label: t('goals.empty.action'), icon: 'compass', onPress: onFindGoal}}
      />
    </Card>
  );
}

export function GoalsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {level} = useProfile();
  const today = useToday();
  const tree = useGoalTree();
  const rows = useMemo(() => listCurrentRows(tree, level, today), [tree, level, today]);
  const pastCount = useMemo(() => listPastGoals(tree, level, today).length, [tree, level, today]);
  const {runIfEntitled} = useFeatureGate('goals');
  const {openProgressSheet, progressSheet} = useProgressSheet(tree);
  const openGoalFinder = (): void => runIfEntitled(() => navigation.navigate('GoalFinder'));

  return (
    <ListScreen
      glow="turquoise"
      {...usePullToRefresh()}
      overlay={progressSheet}
      data={rows}
      keyExtractor={row => row.goal.id}
      renderItem={({item: {goal, depth}, index}) => {
        const hasChildRow = (rows[index + 1]?.depth ?? 0) > depth;
        return (
          <View className="gap-3">
            <GoalCard goal={goal} depth={depth} onUpdateProgress={openProgressSheet} />
            {goal.horizon === 'year' && !hasChildRow && canAddChild(goal, today) && (
              <Button
                variant="secondary"
                icon="hierarchy"
                label={t('goals.breakdown.title')}
                onPress={() =>
                  runIfEntitled(() => navigation.navigate('GoalBreakdown', {goalId: goal.id}))
                }
              />
            )}
          </View>
        );
      }}
      ListHeaderComponent={
        <View className="gap-3">
          <HomeHeader
            title={t('goals.title')}
            date={today}
            trailing={
              <Button
                isCompact
                variant="secondary"
                icon="plus"
                label={t('common.add')}
                aria-label={t('goals.addGoal')}
                onPress={() => runIfEntitled(() => navigation.navigate('GoalEditor', {}))}
              />
            }
          />
          <ReadOnlyBanner feature="goals" />
        </View>
      }
      ListEmptyComponent={<EmptyGoals onFindGoal={openGoalFinder} />}
      ListFooterComponent={
        <View className="gap-3">
          {isGpaVisible(level) && <GpaCard />}
          {rows.length + pastCount > 0 && (
            <Card spacing="rows">
              {rows.length > 0 && (
                <ListRow
                  icon="compass"
                  iconColor="future"
                  title={t('goals.finder.title')}
                  subtitle={t('goals.finder.summary')}
                  onPress={openGoalFinder}
                />
              )}
              {pastCount > 0 && (
                <ListRow
                  icon="trophy"
                  iconColor="yellow"
                  title={t('goals.past.title')}
                  subtitle={t('goals.past.summary')}
                  value={String(pastCount)}
                  onPress={() => navigation.navigate('PastGoals')}
                />
              )}
            </Card>
          )}
        </View>
      }
    />
  );
}
