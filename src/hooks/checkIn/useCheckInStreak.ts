import {countCurrentCheckInStreak} from '../../domain/streak';
import {useToday} from '../clock/useClock';
import {useRecords} from '../records/useRecords';

export function useCheckInStreak(): number {
  const today = useToday();
  return useRecords(records => countCurrentCheckInStreak(records, today));
}
