import {zodResolver} from '@hookform/resolvers/zod';
import type {StaticScreenProps} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {displayNameSchema} from '../../domain/profile';
import {useOnboardAdult} from '../../hooks/onboarding/useOnboarding';
import {NameField} from './NameField';
import {OnboardingStep} from './OnboardingStep';
import {NotificationPreview, PermissionActions} from './PermissionStep';

const formSchema = z.object({displayName: displayNameSchema});

type AdultOnboardingScreenProps = StaticScreenProps<{role: 'parent' | 'coach'}>;

export function AdultOnboardingScreen({route}: AdultOnboardingScreenProps): ReactElement {
  const {t} = useTranslation();
  const {role} = route.params;
  const onboarding = useOnboardAdult();
  const [stepIndex, setStepIndex] = useState(0);
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {displayName: ''},
  });
  const {field, fieldState} = useController({control, name: 'displayName'});
  const submitName = handleSubmit(() => setStepIndex(1));
  const finishOnboarding = handleSubmit(({displayName}) => onboarding.mutate({displayName, role}));
  const stepProps = {stepIndex, stepCount: 2, onStepIndexChange: setStepIndex};

  if (stepIndex === 0) {
    return (
      <OnboardingStep
        {...stepProps}
        glow="blue"
        title={t('onboarding.name.title')}
        message={t(`onboarding.adult.nameMessages.${role}`)}
        footer={<Button label={t('common.continue')} onPress={submitName} />}>
        <NameField
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
          onSubmit={submitName}
        />
      </OnboardingStep>
    );
  }
  return (
    <OnboardingStep
      {...stepProps}
      glow="blue"
      title={t('onboarding.adult.permissionTitle')}
      message={t('onboarding.adult.permissionMessage')}
      footer={<PermissionActions submission={onboarding} onFinish={finishOnboarding} />}>
      <NotificationPreview
        title={t('onboarding.adult.sampleTitle')}
        body={t('onboarding.adult.sampleBody')}
      />
    </OnboardingStep>
  );
}
