import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {ICONSAX_ICONS} from './iconsaxIcons';

/** Plain strokes on a 24-point grid, which Iconsax lacks. Closed paths can be filled. */
const GLYPH_PATHS = {
  check: 'M5.5 12.5l4.3 4.3 8.7-9.3',
  close: 'M6.5 6.5l11 11M17.5 6.5l-11 11',
  dragHandle: 'M5 8h14M5 12h14M5 16h14',
  minus: 'M5.5 12h13',
  more: 'M4.5 12a.7.7 0 1 0 1.4 0 .7.7 0 1 0-1.4 0M11.3 12a.7.7 0 1 0 1.4 0 .7.7 0 1 0-1.4 0M18.1 12a.7.7 0 1 0 1.4 0 .7.7 0 1 0-1.4 0',
  plus: 'M5.5 12h13M12 5.5v13',
  water: 'M12 3.5c3.2 3.2 6.5 6.6 6.5 10.5a6.5 6.5 0 0 1-13 0c0-3.9 3.3-7.3 6.5-10.5z',
};

type GlyphName = keyof typeof GLYPH_PATHS;
export type IconName = GlyphName | keyof typeof ICONSAX_ICONS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

function isGlyph(name: IconName): name is GlyphName {
  return name in GLYPH_PATHS;
}

/** A decorative icon. Each Area is both an icon name and a color name. */
export function Icon({name, size = 20, color = 'text', isFilled = false}: IconProps): ReactElement {
  const {colors} = useTheme();
  if (isGlyph(name)) {
    return (
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
          <Path
            d={GLYPH_PATHS[name]}
            fill={isFilled && GLYPH_PATHS[name].endsWith('z') ? colors[color] : 'none'}
            stroke={colors[color]}
            strokeWidth={isFilled ? 2.8 : 2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    );
  }
  const IconsaxIcon = ICONSAX_ICONS[name];
  return (
    <View aria-hidden>
      <IconsaxIcon size={size} color={colors[color]} variant={isFilled ? 'Bold' : 'Linear'} />
    </View>
  );
}
