import {endAwayPeriod} from '../../domain/away';
import type {AwayPeriod, Identified} from '../../models/records';
import {createRecordId} from '../../services/recordId';
import {useToday} from '../clock/useClock';
import {useRecordList} from '../records/useRecords';
import {useWriteRecords} from '../records/useWriteRecords';

const MAX_PAST_PERIOD_COUNT = 5;

interface AwayPeriods {
  /** The current period and the planned ones, earliest first. */
  openPeriods: Identified<AwayPeriod>[];
  /** The most recent finished periods, latest first. */
  pastPeriods: Identified<AwayPeriod>[];
  addPeriod: (period: AwayPeriod) => Promise<boolean>;
  /** Removes the period's days from today on. */
  endPeriod: (period: Identified<AwayPeriod>) => Promise<boolean>;
}

export function useAwayPeriods(): AwayPeriods {
  const today = useToday();
  const writeRecords = useWriteRecords();
  const periods = [...useRecordList('awayPeriods')].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  return {
    openPeriods: periods.filter(period => period.endDate >= today),
    pastPeriods: periods
      .filter(period => period.endDate < today)
      .slice(-MAX_PAST_PERIOD_COUNT)
      .reverse(),
    addPeriod: period =>
      writeRecords(() => [{type: 'awayPeriods', id: createRecordId(), data: period}]),
    endPeriod: period =>
      writeRecords(() => [
        {type: 'awayPeriods', id: period.id, data: endAwayPeriod(period, today)},
      ]),
  };
}
