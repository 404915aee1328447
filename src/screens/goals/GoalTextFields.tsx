import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/FormTextField';
import type {GoalFields, GoalInput} from '../../domain/goalFields';
import {MAX_GOAL_WHY_LENGTH} from '../../domain/limits';

export interface GoalControlProps {
  control: Control<GoalInput, unknown, GoalFields>;
}

/** The title, the target and its unit. */
export function TargetFields({control}: GoalControlProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('goals.fields.title')}
        placeholder={t('goals.fields.titlePlaceholder')}
      />
      <FormTextField
        control={control}
        name="targetValue"
        label={t('goals.fields.target')}
        inputMode="decimal"
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('goals.fields.unit')}
        placeholder={t('goals.fields.unitPlaceholder')}
        autoCapitalize="none"
      />
    </>
  );
}

export function WhyField({control}: GoalControlProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FormTextField
      control={control}
      name="why"
      label={t('goals.fields.why')}
      placeholder={t('goals.fields.whyPlaceholder')}
      hint={t('goals.fields.whyHint')}
      characterLimit={MAX_GOAL_WHY_LENGTH}
      multiline
    />
  );
}
