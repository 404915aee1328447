export function FamilySettings(): null {
  return null;
}
