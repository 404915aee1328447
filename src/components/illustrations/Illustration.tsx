import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../theme/useTheme';
import {DRAWINGS} from './drawings';

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

const SPARKLES =
  'M104 12q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8zM12 88q.8 5.2 6 6-5.2.8-6 6-.8-5.2-6-6 5.2-.8 6-6z';

export function Illustration({name, size = 120}: IllustrationProps): ReactElement {
  const {colors} = useTheme();
  const {backdrop, shapes} = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={54} fill={colors[backdrop]} opacity={0.28} />
        <Path d={SPARKLES} fill={colors[backdrop]} />
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map(({path, fill, stroke = 'ink', strokeWidth = 2.5}) => (
            <Path
              key={path}
              d={path}
              fill={fill ? colors[fill] : 'none'}
              stroke={colors[stroke]}
              strokeWidth={strokeWidth}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}
