import {StackActions, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {WizardProgress} from '../../components/WizardProgress';
import type {GoalFields} from '../../domain/goalFields';
import {useFeatureGate} from '../../hooks/billing/useFeatureGate';
import {useToday} from '../../hooks/clock/useClock';
import {useCreateGoals} from '../../hooks/goals/useCreateGoals';
import {createRecordId} from '../../services/recordId';
import {useConfirmDiscard} from '../shared/useDiscardGuard';
import {AreaStep, DeadlineStep, WhatStep, WhyStep} from './GoalFinderSteps';
import {proposeGoalInput} from './goalInput';
import {useGoalForm} from './useGoalForm';

const STEPS = [
  {name: 'area', Step: AreaStep, fieldNames: ['area']},
  {name: 'what', Step: WhatStep, fieldNames: ['title', 'targetValue', 'unit']},
  {name: 'why', Step: WhyStep, fieldNames: ['why']},
  {name: 'deadline', Step: DeadlineStep, fieldNames: ['dueDate']},
] as const;

export function GoalFinderScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const {runIfEntitled} = useFeatureGate('goals');
  const createGoals = useCreateGoals();
  const form = useGoalForm(proposeGoalInput('year', useToday()));
  const [goalId] = useState(createRecordId);
  const [stepIndex, setStepIndex] = useState(0);
  const {name, Step, fieldNames} = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const {title, targetValue, why} = form.values;

  // The Back button, Android's back button and the iOS swipe all return to the previous step.
  usePreventRemove(stepIndex > 0 || Boolean(title || targetValue || why), async ({data}) => {
    const isSaved = data.action.type === 'REPLACE';
    if (!isSaved && stepIndex > 0) {
      setStepIndex(stepIndex - 1);
    } else if (isSaved || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  async function openNextStep(): Promise<void> {
    if (await form.trigger(fieldNames, {shouldFocus: true})) {
      setStepIndex(stepIndex + 1);
    }
  }

  async function saveGoal(fields: GoalFields): Promise<void> {
    if (await createGoals([{...fields, id: goalId}])) {
      navigation.dispatch(StackActions.replace('GoalBreakdown', {goalId}));
    }
  }

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={name}
      glow="turquoise"
      header={
        <ScreenHeader>
          <WizardProgress step={stepIndex + 1} stepCount={STEPS.length} />
        </ScreenHeader>
      }
      footer={
        <Button
          label={t(isLastStep ? 'goals.finder.save' : 'common.continue')}
          isLoading={form.formState.isSubmitting}
          onPress={isLastStep ? () => runIfEntitled(form.handleSubmit(saveGoal)) : openNextStep}
        />
      }>
      <View className="gap-1 pb-1">
        <AppText variant="label" tone="accent">
          {t('goals.finder.title')}
        </AppText>
        <AppText variant="title" isHeading>
          {t(`goals.finder.steps.${name}.title`)}
        </AppText>
        <AppText variant="reading" tone="secondary">
          {t(`goals.finder.steps.${name}.message`)}
        </AppText>
      </View>
      <Step form={form} />
    </Screen>
  );
}
