/** Decimal places that the rules keep. Binary floating-point error is far below the last of them. */
export const MAX_DECIMAL_PLACES = 6;
export const MILLIONTHS_PER_UNIT = 1_000_000;

/** Converts a decimal of at most 1e9 to an integer, on which arithmetic is exact: 0.1 is 100000. */
export function toMillionths(value: number): number {
  return Math.round(value * MILLIONTHS_PER_UNIT);
}

/** Removes floating-point error from a computed value: 0.1 + 0.2 becomes 0.3. */
export function roundToMillionths(value: number): number {
  return toMillionths(value) / MILLIONTHS_PER_UNIT;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function clampValue(value: number, {min, max}: {min: number; max: number}): number {
  return Math.min(max, Math.max(min, value));
}

/** `values` must not be empty. */
export function averageValues(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

export function roundToTenths(value: number): number {
  return Math.round(roundToMillionths(value * 10)) / 10;
}
