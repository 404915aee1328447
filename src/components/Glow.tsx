import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {RadialWash} from './RadialWash';

/** The main and the supporting color of each hue. */
const HUE_COLORS = {
  violet: ['violet', 'lime'],
  purple: ['spiritual', 'violet'],
  turquoise: ['future', 'lime'],
  blue: ['mental', 'lime'],
  lime: ['lime', 'violet'],
} as const;

/** Today is violet, Mindset purple, Goals turquoise, adults blue and celebrations lime. */
export type GlowHue = keyof typeof HUE_COLORS;

export const Glow = memo(function GlowGradient({hue}: {hue: GlowHue}): ReactElement {
  const {colors, isDark} = useTheme();
  const [main, supporting] = HUE_COLORS[hue];
  const mainOpacity = isDark && hue !== 'violet' ? 0.36 : 0.48;
  return (
    <View className="absolute inset-x-0 top-0 h-[320px]" style={{pointerEvents: 'none'}}>
      <RadialWash
        spots={[
          {color: colors[supporting], opacity: isDark ? 0.24 : 0.34, x: 2, y: 4, radius: 62},
          {color: colors[main], opacity: mainOpacity, x: 80, y: 10, radius: 68},
        ]}
      />
    </View>
  );
});
