import {zodResolver} from '@hookform/resolvers/zod';
import {type StaticScreenProps, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {getDueDateError} from '../../domain/goalFields';
import {proposeStartDate} from '../../domain/goalProposals';
import {type GoalRecord, listHorizons} from '../../domain/goalTree';
import {parseDecimal} from '../../domain/input';
import {useProfile} from '../../hooks/account/useAccount';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useCreateGoals} from '../../hooks/goals/useCreateGoals';
import {useGoalTree} from '../../hooks/goals/useGoalTree';
import {createRecordId} from '../../services/recordId';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {type BreakdownFields, breakdownSchema, getStepTitle} from './breakdownForm';
import {BreakdownStep} from './BreakdownStep';
import {proposeGoalInput} from './goalInput';
import {MissingGoalScreen} from './MissingGoalScreen';
import {describeSchedule} from './paceText';

function BreakdownForm({goal}: {goal: GoalRecord}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {level} = useProfile();
  const today = useToday();
  const {runIfEntitled} = useFeatureGate('goals');
  const createGoals = useCreateGoals();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(breakdownSchema),
    mode: 'onChange',
    defaultValues: {
      steps: listHorizons(level, goal).map(horizon => ({
        child: proposeGoalInput(horizon, proposeStartDate(today, goal), goal),
        isIncluded: true as const,
      })),
    },
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  const steps = useWatch({control, name: 'steps'}).map(({isIncluded, child}) => ({
    ...child,
    isIncluded,
    title: getStepTitle({...child, targetValue: parseDecimal(child.targetValue).value ?? 0}),
  }));
  // Each included step is the parent of the next one.
  const checkedSteps = steps.map((step, index) => {
    const includedSteps = steps.slice(0, index).filter(({isIncluded}) => isIncluded);
    const parent = includedSteps.pop() ?? goal;
    const dueDateError = step.isIncluded ? getDueDateError(step, {level, parent}) : undefined;
    return {...step, parentDueDate: parent.dueDate, dueDateError};
  });
  const includedCount = steps.filter(step => step.isIncluded).length;

  async function saveSteps(fields: BreakdownFields): Promise<void> {
    const children = fields.steps
      .filter(step => step.isIncluded)
      .map(({child}) => ({...child, title: getStepTitle(child), id: createRecordId()}));
    const linkedChildren = children.map((child, index) => ({
      ...child,
      parentGoalId: (children[index - 1] ?? goal).id,
    }));
    if (await createGoals(linkedChildren)) {
      markSaved();
      navigation.goBack();
    }
  }

  return (
    <Screen
      glow="turquoise"
      header={<ScreenHeader title={t('goals.breakdown.title')} leading="close" />}
      footer={
        <Button
          label={t('goals.breakdown.save', {count: includedCount})}
          isLoading={formState.isSubmitting}
          isDisabled={checkedSteps.some(step => step.dueDateError)}
          onPress={() => runIfEntitled(handleSubmit(saveSteps))}
        />
      }>
      <Card isHighlighted spacing="rows">
        <ListRow
          icon={goal.area}
          iconColor={goal.area}
          title={goal.title}
          subtitle={describeSchedule(goal, today)}
        />
      </Card>
      <AppText tone="secondary">{t('goals.breakdown.message')}</AppText>
      {checkedSteps.map(({horizon, unit, title, parentDueDate, dueDateError}, index) => (
        <BreakdownStep
          key={horizon}
          defaultTitle={title}
          {...{control, index, horizon, unit, parentDueDate, dueDateError}}
        />
      ))}
    </Screen>
  );
}

export function GoalBreakdownScreen({route}: StaticScreenProps<{goalId: string}>): ReactElement {
  const goal = useGoalTree().get(route.params.goalId);
  return goal ? <BreakdownForm goal={goal} /> : <MissingGoalScreen />;
}
