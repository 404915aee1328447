import {shouldOfferSupport} from '../../domain/support';
import type {LocalDate} from '../../models/calendar';
import {useToday} from '../clock/useClock';
import {useStoredValue} from '../preferences/useStoredValue';
import {useRecords} from '../records/useRecords';

/** The offer is decided on the phone. Neither it nor its dismissal reaches the server. */
export function useSupportOffer(): {isOffered: boolean; dismiss: () => void} {
  const today = useToday();
  const [dismissedOn, setDismissedOn] = useStoredValue<LocalDate>('supportDismissedOn');
  return {
    isOffered: useRecords(records => shouldOfferSupport(records, today, dismissedOn)),
    dismiss: () => setDismissedOn(today),
  };
}
