export function UnreadNotes(): null {
  return null;
}
