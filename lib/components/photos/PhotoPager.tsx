import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';

import { openPaywall } from '@/lib/utils/navigation';

import { LockedPhotos } from './LockedPhotos';
import { getPhotoPages, LOCKED_PAGE } from './photoPages';
import { usePageSnapping } from './usePageSnapping';

const MAX_TAP_DISTANCE = 8;
const SWIPE_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Leaves vertical drags to a scroll view, and two fingers to a pinch. */
function configurePanGesture(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
}

interface PhotoPagerProps {
  urls: string[];
  /** Adds a last page that stands for this many locked photos. */
  lockedCount: number;
  index: number;
  height: number;
  renderPhoto: (url: string) => ReactElement;
  onIndexChange: (index: number) => void;
  onPhotoPress?: () => void;
}

/** Pages through photos at the window's width. Screen readers adjust it like a slider. */
export function PhotoPager({
  urls,
  lockedCount,
  index,
  height,
  renderPhoto,
  onIndexChange,
  onPhotoPress,
}: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const { hasPaged, snapProps } = usePageSnapping(index);
  const pages = getPhotoPages(urls, lockedCount);
  const isLockedPage = pages[index] === LOCKED_PAGE;
  const spokenPage = isLockedPage
    ? t('photos.lockedPage', { count: lockedCount })
    : t('photos.position', { position: index + 1, photoCount: urls.length });

  useEffect(() => {
    const carousel = carouselRef.current;
    if (carousel?.getCurrentIndex() !== index) carousel?.scrollTo({ index, animated: true });
  }, [index]);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = nativeEvent.actionName === 'increment' ? index + 1 : index - 1;
    if (nextIndex in pages) onIndexChange(nextIndex);
  }

  const handleTap = isLockedPage ? openPaywall : onPhotoPress;
  const tapGesture = Gesture.Tap()
    .enabled(handleTap !== undefined)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(() => handleTap?.());

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        collapsable={false}
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={t('photos.title')}
        aria-valuetext={spokenPage}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
      >
        <Carousel
          ref={carouselRef}
          data={pages}
          defaultIndex={index}
          // The provider bills each photo, so neighbours load only once the user starts paging.
          renderWindowSize={hasPaged ? 2 : 1}
          overscrollEnabled={false}
          style={{ width, height }}
          renderItem={({ item }) =>
            item === LOCKED_PAGE ? <LockedPhotos count={lockedCount} /> : renderPhoto(item)
          }
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={onIndexChange}
          {...snapProps}
        />
      </View>
    </GestureDetector>
  );
}
