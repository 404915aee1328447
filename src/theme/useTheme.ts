import {useColorScheme} from 'nativewind';
import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

/** Gives color values for what class names cannot style, such as SVG. */
export function useTheme(): Theme {
  return useColorScheme().colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
