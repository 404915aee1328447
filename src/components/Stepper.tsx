import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {clampValue, roundToMillionths} from '../domain/decimal';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {LiveRegion} from './LiveRegion';

interface StepperProps {
  /** Names the buttons: "Increase <label>" and "Decrease <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  minimum?: number;
  maximum: number;
  step?: number;
  /** The value as shown, such as "7.5 h". */
  valueText?: string;
}

export function Stepper({
  label,
  value,
  onChange,
  minimum = 0,
  maximum,
  step = 1,
  valueText = String(value),
}: StepperProps): ReactElement {
  const {t} = useTranslation();

  function changeBy(delta: number): void {
    onChange(clampValue(roundToMillionths(value + delta), {min: minimum, max: maximum}));
  }

  return (
    <View className="flex-row items-center gap-1">
      <IconButton
        icon="minus"
        variant="tonal"
        label={t('common.decrease', {label})}
        isDisabled={value <= minimum}
        onPress={() => changeBy(-step)}
      />
      <LiveRegion>
        <AppText variant="heading" className="min-w-14 text-center">
          {valueText}
        </AppText>
      </LiveRegion>
      <IconButton
        icon="plus"
        variant="tonal"
        label={t('common.increase', {label})}
        isDisabled={value >= maximum}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}
