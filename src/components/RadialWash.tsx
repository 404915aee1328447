import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

/** One radial gradient. The center and radius are percentages of the parent's size. */
export interface RadialSpot {
  color: string;
  opacity: number;
  x: number;
  y: number;
  radius: number;
}

/** Fills its parent with soft radial gradients, behind the siblings that follow it. */
export function RadialWash({spots}: {spots: RadialSpot[]}): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, {pointerEvents: 'none'}]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {spots.map(({color, opacity, x, y, radius}, index) => (
            <RadialGradient
              key={index}
              id={`${id}${index}`}
              cx={x}
              cy={y}
              r={radius}
              gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.36} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {spots.map((_spot, index) => (
          <Rect key={index} width={100} height={100} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
}
