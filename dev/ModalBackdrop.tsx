import {vars} from 'nativewind';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../src/theme/useTheme';

/** Dims the app, and defines the theme's color variables for a Modal outside ThemeProvider. */
export function ModalBackdrop({children}: {children: ReactNode}): ReactElement {
  return (
    <View className="flex-1" style={vars(useTheme().colors)}>
      <View className="flex-1 bg-scrim">{children}</View>
    </View>
  );
}
