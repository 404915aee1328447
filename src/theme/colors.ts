import palette from './palette.json';

/** Colors that are the same in both schemes. Text and icons on a fill use `ink`. */
export type FillName = keyof typeof palette.fills;
export type ColorName = FillName | keyof typeof palette.light;
export type Colors = Record<ColorName, string>;

export const LIGHT_COLORS: Colors = {...palette.fills, ...palette.light};
export const DARK_COLORS: Colors = {...palette.fills, ...palette.dark};

/** Returns the `#rrggbb` or `#rrggbbaa` `color` with its alpha set to `opacity` (0 to 1). */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color.slice(0, 7) +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
