import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {useToday} from '../../hooks/clock/useClock';
import {type AthleteDetails, useOnboardAthlete} from '../../hooks/onboarding/useOnboarding';
import {
  type AthleteFormValues,
  createAthleteSchema,
  DEFAULT_VALUES,
  getAgeStatus,
  STEPS,
} from './athleteForm';
import {AthleteStepFields} from './AthleteStepFields';
import {OnboardingStep} from './OnboardingStep';
import {PermissionActions} from './PermissionStep';

export function AthleteOnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const onboarding = useOnboardAthlete();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const form = useForm<AthleteFormValues, unknown, AthleteDetails>({
    defaultValues: DEFAULT_VALUES,
    // The age decides whether the birthday is asked and which levels are valid.
    resolver(values, context, options) {
      const schema = createAthleteSchema(getAgeStatus(values, today), today);
      return zodResolver(schema)(values, context, options);
    },
  });

  async function advanceStep(): Promise<void> {
    if (await form.trigger(step.fields)) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <OnboardingStep
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onStepIndexChange={setStepIndex}
      title={t(`onboarding.${step.name}.title`)}
      message={t(`onboarding.${step.name}.message`)}
      footer={
        step.name === 'permission' ? (
          <PermissionActions
            submission={onboarding}
            onFinish={() => void form.handleSubmit(details => onboarding.mutate(details))()}
          />
        ) : (
          <Button label={t('common.continue')} onPress={advanceStep} />
        )
      }>
      <AthleteStepFields step={step.name} form={form} onSubmit={advanceStep} />
    </OnboardingStep>
  );
}
