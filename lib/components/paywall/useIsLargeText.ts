import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** Reports whether text is so large that the Paywall's columns need a line each. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
