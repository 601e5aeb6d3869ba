import { useWindowDimensions } from 'react-native';

/** What a card or a banner needs to keep its text beside other content. */
const MIN_ROW_WIDTH = 240;

/** Reports whether text is too large for a layout that needs `minWidth` at the default size. */
export function useIsLargeText(minWidth = MIN_ROW_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
