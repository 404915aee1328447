import {useMemo} from 'react';
import {addDaysToDate, getLocalDate, getWeekStart} from '../../domain/calendar';
import {useProfile} from '../account/useAccount';
import {useToday} from '../clock/useClock';
import {useRecordList} from '../records/useRecords';

export function useWeekBreathingMinutes(): number {
  const sessions = useRecordList('breathingSessions');
  const {timezone} = useProfile();
  const weekStart = getWeekStart(useToday());
  return useMemo(() => {
    // Converting to a local date is slow, so a string comparison first drops the older sessions.
    const earliestUtcDate = addDaysToDate(weekStart, -1);
    return sessions
      .filter(({completedAt}) => completedAt >= earliestUtcDate)
      .filter(({completedAt}) => getLocalDate(new Date(completedAt), timezone) >= weekStart)
      .reduce((sum, {minutes}) => sum + minutes, 0);
  }, [sessions, timezone, weekStart]);
}
