import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {ToggleRowProps} from './Checkbox';
import {RowText} from './RowText';

const THUMB_TRAVEL = 20;

export function SwitchRow({
  label,
  description,
  isChecked,
  onChange,
  isDisabled = false,
  leading,
}: ToggleRowProps & {leading?: ReactNode}): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, {duration: 150})}],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={clsx(
        'min-h-14 flex-row items-center gap-3 py-2 active:opacity-70',
        isDisabled && 'opacity-40',
      )}>
      {leading}
      <RowText title={label} subtitle={description} weight="semibold" />
      <View
        className={clsx(
          'w-[50px] items-start rounded-full p-[3px]',
          isChecked ? 'bg-green' : 'bg-control',
        )}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-white" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
