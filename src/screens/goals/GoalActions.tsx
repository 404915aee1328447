import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {showToast} from '../../components/showToast';
import {getGoalStatus} from '../../domain/goalProgress';
import type {GoalRecord} from '../../domain/goalTree';
import {isTargetReached} from '../../domain/pace';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useUpdateGoal} from '../../hooks/goals/useUpdateGoal';

/** Finishes or drops an active goal, and reopens any other. */
export function GoalActions({goal}: {goal: GoalRecord}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {runIfEntitled} = useFeatureGate('goals');
  const updateGoal = useUpdateGoal();

  async function finishGoal(): Promise<void> {
    if (await updateGoal(goal, {status: 'done'})) {
      navigation.navigate('GoalFinished', {goalId: goal.id});
    }
  }

  async function reopenGoal(): Promise<void> {
    if (isTargetReached(goal) && goal.status !== 'dropped') {
      // A reached target always reads as done, so reopening needs a higher one.
      navigation.navigate('GoalEditor', {goalId: goal.id});
    } else if (await updateGoal(goal, {status: 'active'})) {
      showToast({message: t('goals.detail.reopened')});
    }
  }

  async function dropGoal(): Promise<void> {
    if (await updateGoal(goal, {status: 'dropped'})) {
      showToast({
        message: t('goals.detail.dropped'),
        action: {label: t('common.undo'), onPress: reopenGoal},
      });
    }
  }

  if (getGoalStatus(goal) !== 'active') {
    return (
      <Button
        variant="secondary"
        icon="undo"
        label={t('goals.detail.reopen')}
        onPress={() => runIfEntitled(reopenGoal)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="trophy"
        label={t('goals.detail.finish')}
        onPress={() => runIfEntitled(finishGoal)}
      />
      <Button
        variant="secondary"
        icon="archive"
        label={t('goals.detail.drop')}
        onPress={() => runIfEntitled(dropGoal)}
      />
    </ButtonRow>
  );
}
