export function NewBadges(): null {
  return null;
}
