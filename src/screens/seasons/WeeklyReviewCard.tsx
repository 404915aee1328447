export function WeeklyReviewCard(): null {
  return null;
}
