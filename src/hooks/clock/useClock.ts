import {createContext} from 'react';
import type {LocalDate, LocalTime} from '../../models/calendar';
import {useRequiredContext} from '../session/useRequiredContext';

interface Minute {
  now: Date;
  localTime: LocalTime;
}

export const TodayContext = createContext<LocalDate | null>(null);
export const MinuteContext = createContext<Minute | null>(null);

/** Returns the date in the profile's time zone. Re-renders only when the day turns. */
export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}

/** Returns the time for display, and re-renders each minute. Timestamps come from `Services.clock`. */
export function useCurrentMinute(): Minute {
  return useRequiredContext(MinuteContext, 'MinuteContext');
}
