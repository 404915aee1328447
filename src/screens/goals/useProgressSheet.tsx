import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Sheet} from '../../components/Sheet';
import {showToast} from '../../components/showToast';
import {addProgress, canCountToward, getGoalStatus} from '../../domain/goalProgress';
import {findGoal, type GoalRecord, type GoalTree, listAncestors} from '../../domain/goalTree';
import {isHorizonVisible} from '../../domain/levels';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useAddProgress} from '../../hooks/goals/useAddProgress';
import {useServices} from '../../hooks/session/useServices';
import {describeProgress} from './paceText';
import {ProgressForm} from './ProgressForm';

interface ProgressSheet {
  openProgressSheet(goalId: string): void;
  /** Render it once, outside any list row. */
  progressSheet: ReactElement | null;
}

function isFinishedBy(goal: GoalRecord, amount: number): boolean {
  return getGoalStatus(goal) === 'active' && addProgress(goal, amount).status === 'done';
}

/** Updates a goal's progress in a sheet, then celebrates a reached target or offers Undo. */
export function useProgressSheet(tree: GoalTree): ProgressSheet {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const {level} = useProfile();
  const {runIfEntitled} = useFeatureGate('goals');
  const addToGoals = useAddProgress();
  const [goalId, setGoalId] = useState<string | null>(null);
  const goal = findGoal(tree, goalId);

  const openProgressSheet = (id: string): void => runIfEntitled(() => setGoalId(id));
  if (!goal) {
    return {openProgressSheet, progressSheet: null};
  }

  const isVisible = ({horizon}: GoalRecord): boolean => isHorizonVisible(level, horizon);
  const ancestors = listAncestors(tree, goal).filter(ancestor => canCountToward(goal, ancestor));
  const ancestorTitles = ancestors.filter(isVisible).map(ancestor => ancestor.title);

  const saveProgress = async (amount: number, includesAncestors: boolean): Promise<void> => {
    const goals = includesAncestors ? [goal, ...ancestors] : [goal];
    const goalIds = goals.map(({id}) => id);
    if (!(await addToGoals(goalIds, amount))) {
      return;
    }
    setGoalId(null);
    const largestFinishedGoal = goals
      .filter(item => isVisible(item) && isFinishedBy(item, amount))
      .pop();
    if (largestFinishedGoal) {
      navigation.navigate('GoalFinished', {goalId: largestFinishedGoal.id});
      return;
    }
    haptics.playTap();
    showToast({
      message: t('goals.update.saved', {progress: describeProgress(addProgress(goal, amount))}),
      action:
        amount > 0
          ? {label: t('common.undo'), onPress: () => addToGoals(goalIds, -amount)}
          : undefined,
    });
  };

  const progressSheet = (
    <Sheet isOpen title={goal.title} onClose={() => setGoalId(null)}>
      <AppText variant="reading" tone="secondary" className="-mt-3">
        {describeProgress(goal)}
      </AppText>
      <ProgressForm goal={goal} ancestorTitles={ancestorTitles} onAdd={saveProgress} />
    </Sheet>
  );
  return {openProgressSheet, progressSheet};
}
