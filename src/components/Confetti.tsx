import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {AREAS} from '../models/records';
import {useTheme} from '../theme/useTheme';

const FALL_DURATION_MS = 2200;
const PIECES_PER_AREA = 8;

/** Multiples of an irrational `step`, modulo 1, scatter evenly and are the same on every render. */
function getScatter(index: number, step: number): number {
  return (index * step) % 1;
}

const PIECES = Array.from({length: PIECES_PER_AREA})
  .flatMap(() => AREAS)
  .map((color, index) => ({
    color,
    leftPercent: getScatter(index, Math.SQRT2) * 97,
    fallDistance: 40 + getScatter(index * index, Math.PI) * 180,
    rotationDegrees: getScatter(index, Math.E) * 900 - 450,
    opacity: 0.55 + getScatter(index, Math.LN2) * 0.45,
  }));

interface ConfettiPieceProps {
  piece: (typeof PIECES)[number];
  progress: SharedValue<number>;
}

function ConfettiPiece({piece, progress}: ConfettiPieceProps): ReactElement {
  const {colors} = useTheme();
  const {color, leftPercent, fallDistance, rotationDegrees, opacity} = piece;
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: progress.value * fallDistance},
      {rotate: `${progress.value * rotationDegrees}deg`},
    ],
  }));
  return (
    <Animated.View
      style={[
        styles.piece,
        {left: `${leftPercent}%`, backgroundColor: colors[color], opacity},
        fallStyle,
      ]}
    />
  );
}

/** Falls once and settles at the top of its parent. With Reduce Motion it appears settled. */
export function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, {duration: FALL_DURATION_MS, easing: Easing.out(Easing.cubic)});
  }, [progress]);

  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden" style={{pointerEvents: 'none'}}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  piece: {position: 'absolute', top: -16, width: 7, height: 12, borderRadius: 2},
});
