import {getEditableDates} from '../../domain/calendar';
import type {LocalDate} from '../../models/calendar';
import {useProfile} from '../account/useAccount';
import {useCurrentMinute, useToday} from '../clock/useClock';

/** Returns yesterday's date until 10:00, or null when it is closed or precedes onboarding. */
export function useEditableYesterday(): LocalDate | null {
  const {startDate} = useProfile();
  const [, yesterday] = getEditableDates(useToday(), useCurrentMinute().localTime);
  return yesterday && yesterday >= startDate ? yesterday : null;
}
