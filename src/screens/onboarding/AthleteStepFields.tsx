import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {useToday} from '../../hooks/clock/useClock';
import type {AthleteDetails} from '../../hooks/onboarding/useOnboarding';
import {BirthdayField} from '../profile/BirthdayField';
import {BirthYearField} from '../profile/BirthYearField';
import {LevelField} from '../profile/LevelField';
import {ReminderTimeFields} from '../profile/ReminderTimeFields';
import {SportField} from '../profile/SportField';
import {type AthleteFormValues, getAgeStatus, type StepName} from './athleteForm';
import {NameField} from './NameField';
import {NotificationPreview} from './PermissionStep';

interface AthleteStepFieldsProps {
  step: StepName;
  form: UseFormReturn<AthleteFormValues, unknown, AthleteDetails>;
  /** A parent fills in the form. Pro is then left out at any age, because it allows no link. */
  isForChild?: boolean;
  onSubmit: () => void;
}

export function AthleteStepFields({
  step,
  form,
  isForChild = false,
  onSubmit,
}: AthleteStepFieldsProps): ReactElement {
  const {t} = useTranslation();
  const values = form.watch();
  const {needsBirthday, isUnder13} = getAgeStatus(values, useToday());

  function bindField<Name extends keyof AthleteFormValues>(
    name: Name,
  ): {
    value: AthleteFormValues[Name];
    error?: string;
    onChange(value: AthleteFormValues[Name]): void;
  } {
    return {
      value: values[name],
      error: form.formState.errors[name]?.message,
      onChange(value) {
        form.setValue<keyof AthleteFormValues>(name, value);
        form.clearErrors(name);
      },
    };
  }

  switch (step) {
    case 'name':
      return (
        <NameField {...bindField('displayName')} isForChild={isForChild} onSubmit={onSubmit} />
      );
    case 'birthYear':
      return (
        <>
          <BirthYearField {...bindField('birthYear')} autoFocus onSubmitEditing={onSubmit} />
          {needsBirthday && (
            <BirthdayField {...bindField('hasHadBirthday')} isForChild={isForChild} />
          )}
        </>
      );
    case 'sport':
      return <SportField {...bindField('sport')} />;
    case 'level':
      return <LevelField {...bindField('level')} isUnder13={isUnder13 || isForChild} />;
    case 'reminders':
      return (
        <Card>
          <ReminderTimeFields {...bindField('reminderTimes')} />
        </Card>
      );
    case 'permission':
      return (
        <NotificationPreview
          title={t('reminders.night.title')}
          body={t('onboarding.permission.sample')}
        />
      );
  }
}
