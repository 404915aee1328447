import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {getGoalStatus} from '../../domain/goalProgress';
import {listParentCandidates, listWeekGoals} from '../../domain/goalTree';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useGoalTree} from '../../hooks/goals/useGoalTree';
import {GoalCard} from './GoalCard';
import {useProgressSheet} from './useProgressSheet';

/** Shows this week's goals on Today. Without one, it offers to add one under a longer goal. */
export function WeekGoalCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {level} = useProfile();
  const today = useToday();
  const tree = useGoalTree();
  const goals = useMemo(() => listWeekGoals(tree, today), [tree, today]);
  const [parent] = useMemo(
    () => listParentCandidates(tree, 'week', level, today),
    [tree, level, today],
  );
  const {runIfEntitled} = useFeatureGate('goals');
  const {openProgressSheet, progressSheet} = useProgressSheet(tree);

  return (
    <>
      {goals.map(goal =>
        getGoalStatus(goal) === 'active' ? (
          <GoalCard
            key={goal.id}
            goal={goal}
            caption={t('goals.week.caption')}
            onUpdateProgress={openProgressSheet}
          />
        ) : (
          <Card key={goal.id} spacing="rows">
            <ListRow
              icon="trophy"
              iconColor="lime"
              title={t('goals.week.done')}
              subtitle={goal.title}
              onPress={() => navigation.navigate('Goal', {goalId: goal.id})}
            />
          </Card>
        ),
      )}
      {goals.length === 0 && parent && (
        <Card spacing="rows">
          <ListRow
            icon="goal"
            iconColor="future"
            title={t('goals.week.add')}
            subtitle={t('goals.week.toward', {title: parent.title})}
            onPress={() =>
              runIfEntitled(() =>
                navigation.navigate('GoalEditor', {parentGoalId: parent.id, horizon: 'week'}),
              )
            }
          />
        </Card>
      )}
      {progressSheet}
    </>
  );
}
