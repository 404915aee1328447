export function ConsentBanner(): null {
  return null;
}
