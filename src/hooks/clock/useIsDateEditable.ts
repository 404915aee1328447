import {getEditableDates} from '../../domain/calendar';
import type {LocalDate} from '../../models/calendar';
import {useCurrentMinute, useToday} from './useClock';

/** True for today, and for yesterday until 10:00. */
export function useIsDateEditable(date: LocalDate): boolean {
  return getEditableDates(useToday(), useCurrentMinute().localTime).includes(date);
}
