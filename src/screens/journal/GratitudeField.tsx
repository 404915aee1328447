export function GratitudeField(): null {
  return null;
}
