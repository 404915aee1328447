import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface WizardProgressProps {
  /** The current step, counted from 1. */
  step: number;
  stepCount: number;
}

export function WizardProgress({step, stepCount}: WizardProgressProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      role="progressbar"
      accessible
      aria-label={t('common.step', {step, stepCount})}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      className="flex-row gap-1.5">
      {Array.from({length: stepCount}, (_item, index) => (
        <View
          key={index}
          className={clsx('h-1.5 flex-1 rounded-full', index < step ? 'bg-primary' : 'bg-track')}
        />
      ))}
    </View>
  );
}
