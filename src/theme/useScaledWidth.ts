import {useWindowDimensions} from 'react-native';

/** Returns the window width divided by the font scale, for layouts that stack when text is large. */
export function useScaledWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}
