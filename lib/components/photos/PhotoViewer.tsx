import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, LightStatusBar } from '@/lib/components/ui';
import { goBack, openPaywall } from '@/lib/utils/navigation';

import { PhotoPager } from './PhotoPager';
import { getPhotoPages, usePhotoIndex } from './photoPages';
import { PhotoStepper } from './PhotoStepper';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps<Photo> {
  photos: Photo[];
  lockedCount?: number;
  initialIndex: number;
  renderCaption: (photo: Photo) => ReactNode;
}

/** Uncropped photos on black, in both themes, with their captions. */
export function PhotoViewer<Photo extends { url: string }>({
  photos,
  lockedCount = 0,
  initialIndex,
  renderCaption,
}: PhotoViewerProps<Photo>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const urls = photos.map(({ url }) => url);
  const pages = getPhotoPages(urls, lockedCount);
  const [index, setIndex] = usePhotoIndex(pages, initialIndex);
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
          {pages.length > 1 && (
            <PhotoStepper
              index={index}
              photoCount={photos.length}
              pageCount={pages.length}
              onIndexChange={setIndex}
            />
          )}
        </View>
      </View>
      <PhotoPager
        urls={urls}
        lockedCount={lockedCount}
        index={index}
        height={height}
        renderPhoto={(url) => <ZoomablePhoto url={url} />}
        onIndexChange={setIndex}
      />
      <View
        className="absolute inset-x-0 bottom-0 bg-backdrop"
        style={{ paddingBottom: insets.bottom }}
      >
        {photo ? (
          renderCaption(photo)
        ) : (
          <Button label={t('photos.unlock')} className="mx-gutter my-3" onPress={openPaywall} />
        )}
      </View>
    </View>
  );
}
