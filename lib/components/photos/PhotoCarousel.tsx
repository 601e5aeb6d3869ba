import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Place, PlaceDetail } from '@/lib/api/schema';
import { PlacePhoto } from '@/lib/components/place/PlacePhoto';
import { openPaywall, openPhotos } from '@/lib/utils/navigation';

import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';
import { getPhotoPages, LOCKED_PAGE, usePhotoIndex } from './photoPages';

const MAX_TAP_DISTANCE = 8;

interface PhotoCarouselProps {
  place: Place;
  detail: PlaceDetail | undefined;
  height: number;
}

/** Shows the card's photo until `detail` brings the others, and their credits for the viewer. */
export function PhotoCarousel({ place, detail, height }: PhotoCarouselProps) {
  const cardUrls = place.photoUrl ? [place.photoUrl] : [];
  const urls = detail?.photos.map((photo) => photo.url) ?? cardUrls;
  const lockedCount = detail?.lockedPhotoCount ?? 0;
  const pages = getPhotoPages(urls, lockedCount);
  const [index, setIndex] = usePhotoIndex(pages);

  const renderPhoto = (url: string | null) => (
    <PlacePhoto
      cuisine={place.cuisine}
      url={url}
      iconSize={64}
      className="pointer-events-none flex-1"
    />
  );
  if (urls.length === 0) return <View style={{ height }}>{renderPhoto(null)}</View>;

  const openViewer = () => openPhotos(place.placeId, index);
  const tapGesture = Gesture.Tap()
    .enabled(detail !== undefined)
    .maxDistance(MAX_TAP_DISTANCE)
    .runOnJS(true)
    .onStart(pages[index] === LOCKED_PAGE ? openPaywall : openViewer);

  return (
    <View>
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false}>
          <PhotoPager
            urls={urls}
            lockedCount={lockedCount}
            index={index}
            height={height}
            renderPhoto={renderPhoto}
            onIndexChange={setIndex}
          />
        </View>
      </GestureDetector>
      {detail && (
        <PhotoCounter
          position={index + 1}
          photoCount={urls.length}
          lockedCount={lockedCount}
          onPress={openViewer}
        />
      )}
    </View>
  );
}
