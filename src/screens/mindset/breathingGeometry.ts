import {PHASE_DURATION_MS} from '../../domain/breathing';

/** A corner's radius as a fraction of the square's side. */
export const CORNER_RATIO = 0.24;
const EMPTY_SCALE = 0.8;

interface DotPosition {
  /** From the square's center, as if the dot were on the left side or its upper corner. */
  x: number;
  y: number;
  /** Turns that position onto the current phase's side. */
  rotationDegrees: number;
}

/** The dot moves clockwise at a constant speed: one side and the corner after it in each phase. */
export function getDotPosition(elapsedMs: number, side: number): DotPosition {
  'worklet';
  const radius = side * CORNER_RATIO;
  const cornerOffset = side / 2 - radius;
  const straightLength = 2 * cornerOffset;
  const phaseProgress = (elapsedMs % PHASE_DURATION_MS) / PHASE_DURATION_MS;
  const distance = phaseProgress * (straightLength + (Math.PI / 2) * radius);
  const cornerAngle = Math.max(0, distance - straightLength) / radius;
  return {
    x: -cornerOffset - radius * Math.cos(cornerAngle),
    y: cornerOffset - Math.min(distance, straightLength) - radius * Math.sin(cornerAngle),
    rotationDegrees: (Math.floor(elapsedMs / PHASE_DURATION_MS) % 4) * 90,
  };
}

/** The square swells during the inhale, settles during the exhale and is still during the holds. */
export function getSquareScale(elapsedMs: number): number {
  'worklet';
  const cyclePosition = (elapsedMs / PHASE_DURATION_MS) % 4;
  const fullness = Math.max(0, Math.min(cyclePosition, 1, 3 - cyclePosition));
  const easedFullness = (1 - Math.cos(Math.PI * fullness)) / 2;
  return EMPTY_SCALE + (1 - EMPTY_SCALE) * easedFullness;
}
