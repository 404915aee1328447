export function WeekGoalCard(): null {
  return null;
}
