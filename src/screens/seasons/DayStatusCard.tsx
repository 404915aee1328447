export function DayStatusCard(): null {
  return null;
}
