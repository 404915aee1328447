import type {LocalDate} from '../../models/calendar';
import {getLogId} from '../../models/records';
import {useWriteRecords} from '../records/useWriteRecords';
import {useServices} from '../session/useServices';

export function useToggleRoutineItem(): (itemId: string, date: LocalDate) => Promise<boolean> {
  const {haptics} = useServices();
  const writeRecords = useWriteRecords();
  return (itemId, date) => {
    haptics.playTap();
    const id = getLogId(itemId, date);
    return writeRecords(records => [
      {type: 'routineLogs', id, data: {itemId, date, done: !records.get('routineLogs', id)?.done}},
    ]);
  };
}
