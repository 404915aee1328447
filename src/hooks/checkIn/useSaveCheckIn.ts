import {type CheckInDraft, convertToCheckIn} from '../../domain/checkIn';
import type {LocalDate} from '../../models/calendar';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';

/** Returns a function that saves a complete draft on the phone, and resolves to whether it did. */
export function useSaveCheckIn(): (date: LocalDate, draft: CheckInDraft) => Promise<boolean> {
  const {clock} = useServices();
  const writeRecords = useWriteRecords();
  return (date, draft) =>
    writeRecords(records => {
      const completedAt =
        records.get('checkIns', date)?.completedAt ?? clock.getNow().toISOString();
      return [{type: 'checkIns', id: date, data: convertToCheckIn(draft, date, completedAt)}];
    });
}
