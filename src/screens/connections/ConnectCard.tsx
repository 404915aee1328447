export function ConnectCard(): null {
  return null;
}
