import type {Clock} from '../../src/services/interfaces';

export interface FakeClock extends Clock {
  offsetMs: number;
}

/** Runs like `baseClock`, shifted by an offset that can change at any time. */
export function createFakeClock(baseClock: Clock): FakeClock {
  const clock: FakeClock = {
    offsetMs: 0,
    getNow: () => new Date(baseClock.getNow().getTime() + clock.offsetMs),
    getTimeZone: () => baseClock.getTimeZone(),
  };
  return clock;
}
