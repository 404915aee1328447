import type {ReactElement, ReactNode} from 'react';
import {formatScore} from '../domain/score';
import {AppText} from './AppText';
import {SegmentedRing} from './SegmentedRing';

/** Leaves room for a caption inside a large ring. */
const MAX_STROKE_WIDTH = 8;

interface ScoreRingProps {
  /** From 0 to 100, or null when there is no score. */
  score: number | null;
  /** The text summary. Omit it inside a control whose own label states the score. */
  label?: string;
  size?: number;
  /** Takes the place of the score in the center. */
  children?: ReactNode;
}

export function ScoreRing({score, label, size = 48, children}: ScoreRingProps): ReactElement {
  return (
    <SegmentedRing
      segments={[{weight: 1, progress: (score ?? 0) / 100, color: 'score'}]}
      label={label}
      size={size}
      strokeWidth={Math.min(MAX_STROKE_WIDTH, Math.round(size / 10))}>
      {children ?? (
        <AppText variant={size >= 72 ? 'subtitle' : 'label'}>{formatScore(score)}</AppText>
      )}
    </SegmentedRing>
  );
}
