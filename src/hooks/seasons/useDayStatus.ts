import type {LocalDate} from '../../models/calendar';
import type {DayStatus} from '../../models/records';
import {useRecord} from '../records/useRecords';
import {useWriteRecords} from '../records/useWriteRecords';

type Status = DayStatus['status'];

interface DayStatusState {
  status: Status | undefined;
  /** Sets the day's status, or clears it if it is already `status`. */
  toggleStatus: (status: Status) => Promise<boolean>;
}

export function useDayStatus(date: LocalDate): DayStatusState {
  const writeRecords = useWriteRecords();
  return {
    status: useRecord('dayStatuses', date)?.status,
    toggleStatus: status =>
      writeRecords(records => {
        const isSet = records.get('dayStatuses', date)?.status === status;
        return [{type: 'dayStatuses', id: date, data: isSet ? null : {date, status}}];
      }),
  };
}
