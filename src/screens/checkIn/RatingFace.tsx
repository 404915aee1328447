import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import type {Rating} from '../../domain/checkIn';
import type {FillName} from '../../theme/colors';
import {useTheme} from '../../theme/useTheme';

const OPEN_EYES = 'M17 19v2.5M31 19v2.5';

/** Paths on a 48-point grid. A closed mouth path is filled. */
const FACES: Record<Rating, {eyes: string; mouth: string; color: FillName}> = {
  1: {
    eyes: 'M17 21v2M31 21v2M12.5 17l6-2.5M35.5 17l-6-2.5',
    mouth: 'M16 35q8-9 16 0',
    color: 'rose',
  },
  2: {eyes: OPEN_EYES, mouth: 'M17 33q7-4.5 14 0', color: 'peach'},
  3: {eyes: OPEN_EYES, mouth: 'M17 31h14', color: 'yellow'},
  4: {eyes: OPEN_EYES, mouth: 'M16 29q8 8 16 0', color: 'lime'},
  5: {
    eyes: 'M13.5 20.5q3.5-5 7 0M27.5 20.5q3.5-5 7 0',
    mouth: 'M15 27.5h18c-1 11-17 11-18 0z',
    color: 'mint',
  },
};

export function RatingFace({rating, size}: {rating: Rating; size: number}): ReactElement {
  const {colors} = useTheme();
  const {eyes, mouth, color} = FACES[rating];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={colors[color]} />
        <G stroke={colors.ink} strokeWidth={2.8} strokeLinecap="round" strokeLinejoin="round">
          <Path d={eyes} fill="none" />
          <Path d={mouth} fill={mouth.endsWith('z') ? colors.ink : 'none'} />
        </G>
      </Svg>
    </View>
  );
}
