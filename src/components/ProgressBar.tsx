import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {clampFraction} from './geometry';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** The position of a tick, from 0 to 1. */
  marker?: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  progress,
  marker,
  color = 'score',
  height = 8,
}: ProgressBarProps): ReactElement {
  const {colors} = useTheme();
  const percent = clampFraction(progress) * 100;
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}>
      <View className="overflow-hidden rounded-full bg-track" style={{height}}>
        <View
          className="h-full rounded-full"
          style={{width: `${percent}%`, backgroundColor: colors[color]}}
        />
      </View>
      {marker !== undefined && (
        <View
          className="absolute -bottom-1 -top-1 -ml-px w-0.5 rounded-full bg-text"
          style={{left: `${clampFraction(marker) * 100}%`}}
        />
      )}
    </View>
  );
}
