import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How far the body's rounded top edge covers the photos. */
export const BODY_OVERLAP = 24;
const BAR_HEIGHT = 56;
const MIN_PHOTO_HEIGHT = 200;
const PHOTO_HEIGHT_RATIO = 0.325;

export function useDetailDimensions() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const photoHeight = Math.max(MIN_PHOTO_HEIGHT, Math.round(height * PHOTO_HEIGHT_RATIO));

  return {
    photoHeight,
    headerHeight: insets.top + BAR_HEIGHT,
    bodyTop: photoHeight - BODY_OVERLAP,
  };
}
