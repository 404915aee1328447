import type {ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {Chip} from './Chip';
import type {IconName} from './Icon';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface SingleChoiceProps<Value> {
  /** The accessible name. Wrap the group in Field for a visible label. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipGroupProps<Value> extends SingleChoiceProps<Value> {
  /** Keeps the chips on one line that scrolls sideways. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={isScrollable ? 'flex-row gap-2' : 'flex-row flex-wrap gap-2'}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{flexGrow: 0}}>
      {group}
    </ScrollView>
  );
}
