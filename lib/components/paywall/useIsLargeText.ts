import { useWindowDimensions } from 'react-native';

/** What the Paywall's columns need at the default text size. */
const MIN_WINDOW_WIDTH = 320;

/** Reports whether text is so large that the comparison's labels need a line of their own. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_WINDOW_WIDTH * fontScale;
}
