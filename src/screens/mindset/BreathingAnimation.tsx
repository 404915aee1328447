import {type ReactElement, type ReactNode, useCallback, useEffect} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';
import {FontScaleLimitContext} from '../../components/AppText';
import type {Timer} from '../../hooks/mindset/useTimer';
import {useOnForeground} from '../../hooks/session/useOnForeground';
import {useTheme} from '../../theme/useTheme';
import {getDotPosition, getSquareScale} from './breathingGeometry';
import {BreathingSquare} from './BreathingSquare';

const MAX_SIDE = 300;
const DOT_SIZE = 40;
const MAX_FONT_SCALE = 1.2;

interface BreathingAnimationProps {
  timer: Timer;
  durationMs: number;
  /** Shown still, in the centre. */
  children: ReactNode;
}

/** Runs on the UI thread, and is set to the timer again on pause, resume and foreground. */
export function BreathingAnimation({
  timer: {getElapsedMs, isRunning},
  durationMs,
  children,
}: BreathingAnimationProps): ReactElement {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const side = Math.min(MAX_SIDE, width * 0.72, height * 0.38);
  const isStill = useReducedMotion();
  const animatedMs = useSharedValue(0);

  const followTimer = useCallback(() => {
    const elapsedMs = getElapsedMs();
    animatedMs.value = elapsedMs;
    if (isRunning && !isStill) {
      const duration = durationMs - elapsedMs;
      animatedMs.value = withTiming(durationMs, {duration, easing: Easing.linear});
    }
  }, [animatedMs, getElapsedMs, isRunning, isStill, durationMs]);
  useEffect(followTimer, [followTimer]);
  useOnForeground(followTimer);

  const squareStyle = useAnimatedStyle(() => ({
    transform: [{scale: isStill ? 1 : getSquareScale(animatedMs.value)}],
  }));
  const dotStyle = useAnimatedStyle(() => {
    const {x, y, rotationDegrees} = getDotPosition(animatedMs.value, side);
    return {transform: [{rotate: `${rotationDegrees}deg`}, {translateX: x}, {translateY: y}]};
  });

  return (
    <View
      className="items-center justify-center self-center"
      style={{width: side + DOT_SIZE, height: side + DOT_SIZE}}>
      <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.centered, squareStyle]}>
        <BreathingSquare side={side} strokeWidth={6} />
        {!isStill && (
          <Animated.View style={[styles.dot, dotStyle]}>
            <Svg width={DOT_SIZE} height={DOT_SIZE} viewBox="-20 -20 40 40">
              <Circle r={20} fill={colors.violet} opacity={0.3} />
              <Circle r={11} fill={colors.primary} />
            </Svg>
          </Animated.View>
        )}
      </Animated.View>
      <FontScaleLimitContext value={MAX_FONT_SCALE}>{children}</FontScaleLimitContext>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: {alignItems: 'center', justifyContent: 'center'},
  dot: {position: 'absolute'},
});
