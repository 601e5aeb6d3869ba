import { type ReactNode, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, View } from 'react-native';

import type { Place, PlaceDetail } from '@/lib/api/schema';
import { PhotoCarousel } from '@/lib/components/photos/PhotoCarousel';
import { useWatchedPlaces } from '@/lib/stores/watchedPlacesStore';

import { DetailActionBar } from './DetailActionBar';
import { DetailBody } from './DetailBody';
import { DetailHeader, type HeaderAppearance } from './DetailHeader';
import { useDetailDimensions } from './useDetailDimensions';

/** From the top of the body to the baseline of the place's name. */
const NAME_OFFSET = 40;

interface DetailLayoutProps {
  place: Place;
  detail: PlaceDetail | undefined;
  children: ReactNode;
}

/** Scrolls the photos and `children` between the header and the pinned actions. */
export function DetailLayout({ place, detail, children }: DetailLayoutProps) {
  const { photoHeight, headerHeight, bodyTop } = useDetailDimensions();
  const [headerAppearance, setHeaderAppearance] = useState<HeaderAppearance>('transparent');
  useWatchedPlaces([place]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const coveredBodyHeight = nativeEvent.contentOffset.y + headerHeight - bodyTop;
    if (coveredBodyHeight < 0) setHeaderAppearance('transparent');
    else setHeaderAppearance(coveredBodyHeight < NAME_OFFSET ? 'solid' : 'titled');
  }

  return (
    <View className="flex-1 bg-background">
      <DetailHeader place={place} appearance={headerAppearance} />
      <ScrollView testID="detail-scroll" scrollEventThrottle={16} onScroll={handleScroll}>
        <PhotoCarousel place={place} detail={detail} height={photoHeight} />
        <DetailBody>{children}</DetailBody>
      </ScrollView>
      <DetailActionBar place={place} />
    </View>
  );
}
