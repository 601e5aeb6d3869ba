import { View } from 'react-native';

import type { Place, PlaceDetail } from '@/lib/api/schema';
import { PlacePhoto } from '@/lib/components/place/PlacePhoto';
import { openPhotos } from '@/lib/utils/navigation';

import { PhotoCounter } from './PhotoCounter';
import { PhotoPager } from './PhotoPager';
import { getPhotoPages, usePhotoIndex } from './photoPages';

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

  return (
    <View>
      <PhotoPager
        urls={urls}
        lockedCount={lockedCount}
        index={index}
        height={height}
        renderPhoto={renderPhoto}
        onIndexChange={setIndex}
        onPhotoPress={detail && openViewer}
      />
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
