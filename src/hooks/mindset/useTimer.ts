import {useCallback, useEffect, useState} from 'react';
import {useOnForeground} from '../session/useOnForeground';
import {useServices} from '../session/useServices';

const SECOND_MS = 1000;

export interface Timer {
  /** Updated on each whole second. */
  elapsedMs: number;
  isRunning: boolean;
  isFinished: boolean;
  /** Reads the clock. Its identity changes on pause, resume and seek. */
  getElapsedMs(): number;
  togglePause(): void;
  seek(elapsedMs: number): void;
}

/** The elapsed time was `offsetMs` at the instant `anchorMs`. */
interface Segment {
  offsetMs: number;
  anchorMs: number;
  isPaused: boolean;
}

/**
 * Runs from mount to `durationMs` and keeps the screen awake meanwhile. Elapsed time is read from
 * the clock and never counted in ticks, which stop in the background.
 */
export function useTimer(durationMs: number): Timer {
  const {clock, display} = useServices();
  const [segment, setSegment] = useState<Segment>(() => ({
    offsetMs: 0,
    anchorMs: clock.getNow().getTime(),
    isPaused: false,
  }));
  const [elapsedMs, setElapsedMs] = useState(0);
  const isFinished = elapsedMs >= durationMs;
  const isRunning = !segment.isPaused && !isFinished;

  const getElapsedMs = useCallback(() => {
    const runningMs = segment.isPaused ? 0 : clock.getNow().getTime() - segment.anchorMs;
    return Math.min(durationMs, segment.offsetMs + Math.max(0, runningMs));
  }, [clock, segment, durationMs]);

  useOnForeground(useCallback(() => setElapsedMs(getElapsedMs()), [getElapsedMs]));
  useEffect(() => (isRunning ? display.keepAwake() : undefined), [display, isRunning]);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function tick(): void {
      const currentMs = getElapsedMs();
      setElapsedMs(currentMs);
      timeout = setTimeout(tick, SECOND_MS - (currentMs % SECOND_MS));
    }
    if (isRunning) {
      tick();
    }
    return () => clearTimeout(timeout);
  }, [isRunning, getElapsedMs]);

  function startSegment(offsetMs: number, isPaused: boolean): void {
    setSegment({offsetMs, anchorMs: clock.getNow().getTime(), isPaused});
    setElapsedMs(offsetMs);
  }

  return {
    elapsedMs,
    isRunning,
    isFinished,
    getElapsedMs,
    togglePause: () => startSegment(getElapsedMs(), !segment.isPaused),
    seek: offsetMs => startSegment(offsetMs, segment.isPaused),
  };
}
