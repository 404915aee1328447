import {isAwayDate} from '../../domain/away';
import {
  calculateDailyScore,
  calculateWeeklyScore,
  type DailyScore,
  type DaySummary,
  type ScoringRange,
  summarizeDay,
  type WeeklyScore,
} from '../../domain/score';
import type {LocalDate} from '../../models/calendar';
import {useProfile} from '../account/useAccount';
import {useToday} from '../clock/useClock';
import {useRecords} from '../records/useRecords';

export function useScoringRange(): ScoringRange {
  return {startDate: useProfile().startDate, today: useToday()};
}

export function useDailyScore(date: LocalDate): DailyScore {
  return useRecords(records => calculateDailyScore(records, date));
}

/** Scores the week that contains `date`. */
export function useWeeklyScore(date: LocalDate): WeeklyScore {
  const range = useScoringRange();
  return useRecords(records => calculateWeeklyScore(records, date, range));
}

/** Also marks future days of planned time away, so that charts show them ahead of time. */
export function useDaySummaries(dates: readonly LocalDate[]): DaySummary[] {
  const range = useScoringRange();
  return useRecords(records =>
    dates.map(date =>
      date > range.today && isAwayDate(records, date)
        ? {date, score: null, state: 'away'}
        : summarizeDay(records, date, range),
    ),
  );
}
