import type {ReactElement, ReactNode} from 'react';
import {isNightTime} from '../../domain/routines';
import {useCurrentMinute} from '../../hooks/clock/useClock';
import {MorningStartCard} from './MorningStartCard';

/** Puts Morning Start above `children`, or below them at night, when the check-in is due. */
export function WithMorningStart({children}: {children: ReactNode}): ReactElement {
  const isNight = isNightTime(useCurrentMinute().localTime);
  // The key keeps the card mounted when it moves, and with it a gratitude in progress.
  const card = <MorningStartCard key="morningStart" />;
  return (
    <>
      {!isNight && card}
      {children}
      {isNight && card}
    </>
  );
}
