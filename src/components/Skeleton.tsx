import {type ReactElement, type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  height?: number;
  width?: DimensionValue;
  radius?: number;
}

/** A gray block in the shape of content that is loading. Put blocks in a SkeletonGroup. */
export function Skeleton({
  height = 16,
  width = '100%',
  radius = Math.min(24, height / 2),
}: SkeletonProps): ReactElement {
  return <View className="shrink bg-track" style={{height, width, borderRadius: radius}} />;
}

/** Pulses its Skeleton blocks and announces them once, as "Loading". */
export function SkeletonGroup({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, {duration: PULSE_DURATION_MS}), -1, true);
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));

  return (
    <Animated.View style={pulseStyle}>
      <View
        role="progressbar"
        accessible
        aria-busy
        aria-label={t('common.loading')}
        className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}
