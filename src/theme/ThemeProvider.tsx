import {colorScheme, vars} from 'nativewind';
import {type ReactElement, type ReactNode, useLayoutEffect} from 'react';
import {StatusBar, View} from 'react-native';
import palette from './palette.json';
import {useTheme} from './useTheme';

export type Appearance = 'system' | 'light' | 'dark';

const LIGHT_VARIABLES = vars(palette.light);
const DARK_VARIABLES = vars(palette.dark);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Applies `appearance` and defines the variables that color class names refer to. */
export function ThemeProvider({appearance, children}: ThemeProviderProps): ReactElement {
  const {isDark} = useTheme();
  useLayoutEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <View className="flex-1" style={isDark ? DARK_VARIABLES : LIGHT_VARIABLES}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View className="flex-1 overflow-hidden bg-page">{children}</View>
    </View>
  );
}
