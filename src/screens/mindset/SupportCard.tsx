export function SupportCard(): null {
  return null;
}
