import {
  compareWeek,
  getLastWeekStart,
  isReviewPromptDay,
  reviewWeek,
  type WeekComparison,
  type WeeklyReview,
} from '../../domain/weeklyReview';
import type {LocalDate} from '../../models/calendar';
import {useProfile} from '../account/useAccount';
import {useStoredValue} from '../preferences/useStoredValue';
import {useScoringRange} from '../progress/useScores';
import {useRecords} from '../records/useRecords';

export function useWeeklyReview(weekStart: LocalDate): WeeklyReview {
  const range = useScoringRange();
  const {level} = useProfile();
  return useRecords(records => reviewWeek(records, weekStart, range, level));
}

interface ReviewPrompt extends WeekComparison {
  dismiss: () => void;
}

/** Returns last week's result while Today should offer it. A week without points is not offered. */
export function useReviewPrompt(): ReviewPrompt | null {
  const range = useScoringRange();
  const weekStart = getLastWeekStart(range.today);
  const [dismissedWeekStart, setDismissedWeekStart] = useStoredValue<LocalDate>(
    'dismissedReviewWeekStart',
  );
  const isOffered = isReviewPromptDay(range.today) && dismissedWeekStart !== weekStart;
  const week = useRecords(records => (isOffered ? compareWeek(records, weekStart, range) : null));
  return week?.score ? {...week, dismiss: () => setDismissedWeekStart(weekStart)} : null;
}
