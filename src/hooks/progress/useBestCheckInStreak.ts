import {useMemo} from 'react';
import {listDates} from '../../domain/calendar';
import {calculateStreak} from '../../domain/streak';
import {useToday} from '../clock/useClock';
import {useRecordList} from '../records/useRecords';

/** The best streak needs every check-in's date, so it is recalculated only when those change. */
export function useBestCheckInStreak(): number {
  const today = useToday();
  const checkIns = useRecordList('checkIns');
  const awayPeriods = useRecordList('awayPeriods');
  return useMemo(
    () =>
      calculateStreak({
        completedDates: checkIns.map(checkIn => checkIn.date),
        excludedDates: awayPeriods.flatMap(period => listDates(period.startDate, period.endDate)),
        today,
      }).bestStreak,
    [checkIns, awayPeriods, today],
  );
}
