import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Text} from 'react-native-svg';
import {useTheme} from '../theme/useTheme';
import {BADGE_DRAWINGS, BADGE_EMBLEMS} from './badgeDrawings';

interface BadgeArtworkProps {
  threshold: keyof typeof BADGE_DRAWINGS;
  variant?: keyof typeof BADGE_EMBLEMS;
  isEarned?: boolean;
  size?: number;
}

/** Decorative: the text or control around it names the badge and says whether it is earned. */
export function BadgeArtwork({
  threshold,
  variant = 'checkIn',
  isEarned = true,
  size = 64,
}: BadgeArtworkProps): ReactElement {
  const {colors} = useTheme();
  const drawing = BADGE_DRAWINGS[threshold];
  const fills = isEarned
    ? drawing.colors[variant]
    : ({ornament: 'divider', rim: 'divider', face: 'page'} as const);
  const lineColor = isEarned ? colors.ink : colors.control;

  return (
    <View aria-hidden style={{opacity: isEarned ? 1 : 0.7}}>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G stroke={lineColor} strokeWidth={2} strokeLinejoin="round">
          <Path d={drawing.ornament} fill={colors[fills.ornament]} />
          <Path d={drawing.rim} fill={colors[fills.rim]} />
          <Path d={drawing.face} fill={colors[fills.face]} />
          <Path
            d={BADGE_EMBLEMS[variant]}
            transform={`translate(48 ${drawing.centerY - 13})`}
            fill={colors[fills.rim]}
            strokeWidth={1.5}
          />
        </G>
        <Text
          x={48}
          y={drawing.centerY + 17}
          textAnchor="middle"
          fontFamily="Poppins-Bold"
          fontSize={threshold === 100 ? 21 : 25}
          fill={lineColor}>
          {threshold}
        </Text>
      </Svg>
    </View>
  );
}
