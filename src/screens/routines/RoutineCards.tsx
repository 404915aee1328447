export function RoutineCards(): null {
  return null;
}
