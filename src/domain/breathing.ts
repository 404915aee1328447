const BREATHING_PHASES = ['inhale', 'holdFull', 'exhale', 'holdEmpty'] as const;
export const PHASE_DURATION_MS = 4000;

export interface BreathingState {
  phase: (typeof BREATHING_PHASES)[number];
  /** The seconds left in the phase, from 4 down to 1. */
  countdown: number;
}

export function getBreathingState(elapsedMs: number): BreathingState {
  const phaseIndex = Math.floor(elapsedMs / PHASE_DURATION_MS) % BREATHING_PHASES.length;
  return {
    phase: BREATHING_PHASES[phaseIndex]!,
    countdown: Math.ceil((PHASE_DURATION_MS - (elapsedMs % PHASE_DURATION_MS)) / 1000),
  };
}
