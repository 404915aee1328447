import {useEffect} from 'react';
import type {RosterAthlete} from '../../models/reports';
import {ATHLETE_DRAFT_PREFIX} from '../notes/useNoteDraft';
import {useUserScope} from '../session/useUserScope';

/**
 * Removes the note drafts, and the queries keyed `[topic, 'athlete', athleteId]`, of every athlete
 * who is not in `athletes`, whichever side ended the link.
 */
export function useAthleteCacheEviction(athletes: RosterAthlete[] | undefined): void {
  const {queryClient, valueStore} = useUserScope();

  useEffect(() => {
    if (!athletes) {
      return;
    }
    const linkedIds = new Set<unknown>(athletes.map(athlete => athlete.athleteId));
    queryClient.removeQueries({
      predicate: ({queryKey: [, subject, id]}) => subject === 'athlete' && !linkedIds.has(id),
    });

    const {values, setValue} = valueStore.getState();
    Object.keys(values)
      .filter(name => name.startsWith(ATHLETE_DRAFT_PREFIX) && values[name] !== undefined)
      .filter(name => !linkedIds.has(name.slice(ATHLETE_DRAFT_PREFIX.length)))
      .forEach(name => setValue(name, undefined).catch(console.warn));
  }, [athletes, queryClient, valueStore]);
}
