import {DefaultTheme, type Theme} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTheme} from './useTheme';

export function useNavigationTheme(): Theme {
  const {isDark, colors} = useTheme();
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.emotional,
      },
    }),
    [isDark, colors],
  );
}
