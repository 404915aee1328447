import type {ReactElement, ReactNode} from 'react';
import {AREAS} from '../models/records';
import {SegmentedRing} from './SegmentedRing';

const AREA_SEGMENTS = AREAS.map(area => ({weight: 1, progress: 1, color: area}));

interface BrandMarkProps {
  size?: number;
  children?: ReactNode;
}

/** The five arcs in the area colors. Around content they are thinner, to leave it room. */
export function BrandMark({size = 96, children}: BrandMarkProps): ReactElement {
  return (
    <SegmentedRing
      segments={AREA_SEGMENTS}
      size={size}
      strokeWidth={size * (children ? 0.08 : 0.12)}>
      {children}
    </SegmentedRing>
  );
}
