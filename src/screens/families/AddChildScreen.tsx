import {zodResolver} from '@hookform/resolvers/zod';
import type {UseMutationResult} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {mayBeUnder18} from '../../domain/levels';
import {createBirthYearSchema} from '../../domain/profile';
import {useToday} from '../../hooks/clock/useClock';
import {useAddChild} from '../../hooks/families/useAddChild';
import type {AthleteDetails} from '../../hooks/onboarding/useOnboarding';
import type {Family} from '../../models/families';
import {
  type AthleteFormValues,
  createAthleteSchema,
  DEFAULT_VALUES,
  getAgeStatus,
  PROFILE_STEPS,
} from '../onboarding/athleteForm';
import {AthleteStepFields} from '../onboarding/AthleteStepFields';
import {OnboardingStep} from '../onboarding/OnboardingStep';
import {OfflineBanner} from '../shared/OfflineBanner';
import {useDiscardGuard} from '../shared/useDiscardGuard';
import {ChildCodeView} from './ChildCodeScreen';
import {ConsentActions} from './ConsentActions';
import {ConsentNotice} from './ConsentNotice';

const STEPS = [...PROFILE_STEPS, {name: 'consent', fields: []}] as const;

interface ChildWizardProps {
  creation: UseMutationResult<Family, Error, AthleteDetails>;
}

function ChildWizard({creation}: ChildWizardProps): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [stepIndex, setStepIndex] = useState(0);
  const [isAccepted, setIsAccepted] = useState(false);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const form = useForm<AthleteFormValues, unknown, AthleteDetails>({
    defaultValues: DEFAULT_VALUES,
    resolver(values, context, options) {
      const birthYearSchema = createBirthYearSchema(today).refine(
        birthYear => mayBeUnder18(birthYear, today),
        t('families.add.tooOld'),
      );
      const schema = createAthleteSchema(getAgeStatus(values, today), today, birthYearSchema);
      return zodResolver(schema)(values, context, options);
    },
  });
  const name = form.watch('displayName').trim();
  // From any later step, going back returns to the previous one.
  useDiscardGuard(stepIndex === 0 && name !== '');

  async function advanceStep(): Promise<void> {
    if (await form.trigger(step.fields)) {
      setStepIndex(stepIndex + 1);
    }
  }

  return (
    <OnboardingStep
      glow="blue"
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      onStepIndexChange={setStepIndex}
      title={t(`families.add.${step.name}.title`, {name})}
      message={t(`families.add.${step.name}.message`, {name})}
      footer={
        step.name === 'consent' ? (
          <ConsentActions
            label={t('families.add.submit')}
            isAccepted={isAccepted}
            submission={creation}
            onSubmit={form.handleSubmit(details => creation.mutate(details))}
          />
        ) : (
          <Button label={t('common.continue')} onPress={advanceStep} />
        )
      }>
      <OfflineBanner />
      {step.name === 'consent' ? (
        <ConsentNotice childName={name} isAccepted={isAccepted} onAcceptedChange={setIsAccepted} />
      ) : (
        <AthleteStepFields step={step.name} form={form} isForChild onSubmit={advanceStep} />
      )}
    </OnboardingStep>
  );
}

export function AddChildScreen(): ReactElement {
  const creation = useAddChild();
  return creation.data ? (
    <ChildCodeView athleteId={creation.data.athleteId} />
  ) : (
    <ChildWizard creation={creation} />
  );
}
