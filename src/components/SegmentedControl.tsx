import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './AppText';
import type {SingleChoiceProps} from './ChipGroup';
import {Icon} from './Icon';

/** A choice of two to four short options. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[26px] bg-track p-1">
      {options.map(option => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'onPrimary' : 'text';
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              'min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full px-2.5 active:opacity-70',
              isSelected && 'bg-primary',
            )}>
            {option.icon && <Icon name={option.icon} size={16} color={tone} />}
            <AppText weight="medium" tone={tone}>
              {option.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
