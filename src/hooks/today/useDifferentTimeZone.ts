import {getLocalDate, getLocalTime} from '../../domain/calendar';
import {useCurrentMinute, useToday} from '../clock/useClock';
import {useServices} from '../session/useServices';

/**
 * Returns the phone's time zone while its clock differs from the profile's, otherwise null. Clocks
 * are compared, not names, because one zone can have several (Asia/Calcutta and Asia/Kolkata).
 */
export function useDifferentTimeZone(): string | null {
  const phoneTimeZone = useServices().clock.getTimeZone();
  const today = useToday();
  const {now, localTime} = useCurrentMinute();
  const isSameClock =
    getLocalDate(now, phoneTimeZone) === today && getLocalTime(now, phoneTimeZone) === localTime;
  return isSameClock ? null : phoneTimeZone;
}
