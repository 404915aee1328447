import {type ReactElement, useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';
import {CORNER_RATIO} from './breathingGeometry';

interface BreathingSquareProps {
  /** Measured along the middle of the outline. */
  side: number;
  strokeWidth: number;
}

const INNER_SCALES = [1, 0.84, 0.68];

export function BreathingSquare({side, strokeWidth}: BreathingSquareProps): ReactElement {
  const {colors} = useTheme();
  const gradientId = useId();
  const gradient = `url(#${gradientId})`;
  const size = side + strokeWidth;
  return (
    <Svg width={size} height={size}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={1} x2={1} y2={0}>
          <Stop offset={0} stopColor={colors.violet} />
          <Stop offset={0.55} stopColor={colors.spiritual} />
          <Stop offset={1} stopColor={colors.mental} />
        </LinearGradient>
      </Defs>
      {INNER_SCALES.map(scale => (
        <Rect
          key={scale}
          x={(size - side * scale) / 2}
          y={(size - side * scale) / 2}
          width={side * scale}
          height={side * scale}
          rx={side * scale * CORNER_RATIO}
          fill={gradient}
          fillOpacity={0.12}
          stroke={gradient}
          strokeWidth={scale === 1 ? strokeWidth : 0}
        />
      ))}
    </Svg>
  );
}
