import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Photo } from '@/lib/api/schema';
import { IconButton, LightStatusBar } from '@/lib/components/ui';
import { goBack } from '@/lib/utils/navigation';

import { PhotoCredits } from './PhotoCredits';
import { PhotoPager } from './PhotoPager';
import { PhotoStepper } from './PhotoStepper';
import { usePhotoIndex } from './usePhotoIndex';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
}

/** Uncropped photos on black, in both themes, with their credits. */
export function PhotoViewer({ photos, initialIndex }: PhotoViewerProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [index, setIndex] = usePhotoIndex(photos, initialIndex);
  const photo = photos[index];

  return (
    <View className="flex-1 bg-black" onAccessibilityEscape={goBack}>
      <LightStatusBar />
      <View
        className="absolute inset-x-0 top-0 z-10 bg-backdrop"
        style={{ paddingTop: insets.top }}
      >
        <View className="min-h-14 flex-row items-center justify-between px-3.5">
          <IconButton icon="close" color="white" label={t('common.close')} onPress={goBack} />
          {photos.length > 1 && (
            <PhotoStepper index={index} photoCount={photos.length} onIndexChange={setIndex} />
          )}
        </View>
      </View>
      <PhotoPager
        urls={photos.map(({ url }) => url)}
        index={index}
        height={height}
        renderPhoto={(url) => <ZoomablePhoto url={url} />}
        onIndexChange={setIndex}
      />
      <View
        className="absolute inset-x-0 bottom-0 bg-backdrop"
        style={{ paddingBottom: insets.bottom }}
      >
        {photo && <PhotoCredits photo={photo} />}
      </View>
    </View>
  );
}
