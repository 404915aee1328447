import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {FontScaleLimitContext} from './AppText';
import {clampFraction, createArcPath} from './geometry';

export interface RingSegment {
  /** The segment's share of the ring, relative to the other segments. */
  weight: number;
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
}

interface SegmentedRingProps {
  segments: readonly RingSegment[];
  size?: number;
  strokeWidth?: number;
  /** The text summary. Omit it where the ring's content or nearby text says the same. */
  label?: string;
  children?: ReactNode;
}

/** The distance between the ends of two arcs, in stroke widths. The round caps take up one. */
const GAP_STROKE_WIDTHS = 1.6;
const MAX_FONT_SCALE = 1.2;

function sumWeights(segments: readonly RingSegment[]): number {
  return segments.reduce((sum, segment) => sum + segment.weight, 0);
}

export function SegmentedRing({
  segments,
  size = 124,
  strokeWidth = 12,
  label,
  children,
}: SegmentedRingProps): ReactElement {
  const {colors} = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const gapDegrees =
    segments.length > 1 ? ((GAP_STROKE_WIDTHS * strokeWidth) / radius) * (180 / Math.PI) : 0;
  const degreesPerWeight = 360 / sumWeights(segments);

  return (
    <View
      role={label ? 'img' : undefined}
      accessible={Boolean(label)}
      aria-label={label}
      style={{width: size, height: size}}>
      <Svg width={size} height={size}>
        {segments.map(({weight, progress, color}, index) => {
          const start = sumWeights(segments.slice(0, index)) * degreesPerWeight + gapDegrees / 2;
          const sweep = Math.max(0, weight * degreesPerWeight - gapDegrees);
          return (
            <G key={index} fill="none" strokeWidth={strokeWidth} strokeLinecap="round">
              <Path d={createArcPath(center, radius, start, sweep)} stroke={colors.track} />
              {progress > 0 && (
                <Path
                  d={createArcPath(center, radius, start, sweep * clampFraction(progress))}
                  stroke={colors[color]}
                />
              )}
            </G>
          );
        })}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <FontScaleLimitContext value={MAX_FONT_SCALE}>{children}</FontScaleLimitContext>
      </View>
    </View>
  );
}
