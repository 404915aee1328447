export function clampFraction(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : Math.min(1, Math.max(0, fraction));
}

/** Returns the SVG path of an arc around (`center`, `center`). Degrees run clockwise from the top. */
export function createArcPath(
  center: number,
  radius: number,
  startDegrees: number,
  sweepDegrees: number,
): string {
  function getPoint(degrees: number): string {
    const radians = (degrees * Math.PI) / 180;
    return `${center + radius * Math.sin(radians)} ${center - radius * Math.cos(radians)}`;
  }
  // Two halves, because one arc command cannot draw a full circle.
  const arc = `A${radius} ${radius} 0 0 1`;
  return `M${getPoint(startDegrees)}${arc} ${getPoint(startDegrees + sweepDegrees / 2)}${arc} ${getPoint(startDegrees + sweepDegrees)}`;
}
