export function FuelCard(): null {
  return null;
}
