import {addDaysToDate} from '../../domain/calendar';
import type {CheckInDraft} from '../../domain/checkIn';
import type {LocalDate} from '../../models/calendar';
import {useStoredValue} from '../preferences/useStoredValue';

type DraftsByDate = Partial<Record<LocalDate, CheckInDraft>>;

/** Holds the unsaved check-in of `date` across restarts. Setting `undefined` discards it. */
export function useCheckInDraft(
  date: LocalDate,
): [CheckInDraft | undefined, (draft: CheckInDraft | undefined) => void] {
  const [drafts = {}, setDrafts] = useStoredValue<DraftsByDate>('checkInDrafts');

  function setDraft(draft: CheckInDraft | undefined): void {
    // A draft from before the preceding day can no longer be saved.
    const oldestDate = addDaysToDate(date, -1);
    const openDrafts = Object.entries(drafts).filter(([draftDate]) => draftDate >= oldestDate);
    setDrafts({...Object.fromEntries(openDrafts), [date]: draft});
  }

  return [drafts[date], setDraft];
}
