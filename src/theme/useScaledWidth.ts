import {useWindowDimensions} from 'react-native';

/** Returns the window width divided by the font scale, for layouts that stack when text is large. */
export function useScaledWidth(): number {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
}

const MIN_REGULAR_WIDTH = 375;

/** Returns true on a small phone or with large text, where text steps down one size to fit. */
export function useIsNarrow(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
