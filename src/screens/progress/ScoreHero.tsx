export function ScoreHero(): null {
  return null;
}
