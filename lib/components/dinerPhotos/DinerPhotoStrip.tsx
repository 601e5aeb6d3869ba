import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { resolveServerUrl } from '@/lib/api/client';
import type { DinerPhoto } from '@/lib/api/schema';
import { Button, Card, Icon, Text, Touchable } from '@/lib/components/ui';
import { formatDate } from '@/lib/i18n/format';
import { PHOTO_KIND_ICONS } from '@/lib/theme/icons';
import { PHOTO_FADE_MS } from '@/lib/theme/motion';
import { openDinerPhotos, openPlaceSheet } from '@/lib/utils/navigation';

const THUMBNAIL_WIDTH = 136;

interface DinerPhotoStripProps {
  placeId: string;
  photos: DinerPhoto[];
}

export function DinerPhotoStrip({ placeId, photos }: DinerPhotoStripProps) {
  const { t } = useTranslation();

  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <Text role="heading" variant="bodyStrong" className="shrink">
          {t('dinerPhotos.title')}
        </Text>
        <Button
          variant="text"
          size="medium"
          label={t('dinerPhotos.addShort')}
          aria-label={t('dinerPhotos.add')}
          className="-mx-3"
          onPress={() => openPlaceSheet(placeId, 'add-photo')}
        />
      </View>
      {/* The files are full size, so only those near the screen are loaded. */}
      <FlatList
        horizontal
        data={photos}
        keyExtractor={({ photoId }) => photoId}
        initialNumToRender={3}
        windowSize={2}
        showsHorizontalScrollIndicator={false}
        className="-mx-gutter"
        contentContainerClassName="grow gap-2.5 px-gutter"
        renderItem={({ item, index }) => (
          <Thumbnail photo={item} onPress={() => openDinerPhotos(placeId, index)} />
        )}
      />
    </View>
  );
}

function Thumbnail({ photo, onPress }: { photo: DinerPhoto; onPress: () => void }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const date = formatDate(Date.parse(photo.createdAt));

  return (
    <Touchable aria-label={t(`dinerPhotos.open.${photo.kind}`, { date })} onPress={onPress}>
      <Card style={{ width: THUMBNAIL_WIDTH * fontScale }}>
        <View className="h-24 items-center justify-center bg-raised">
          <Icon name={PHOTO_KIND_ICONS[photo.kind]} size={32} color="muted" />
          <Image
            source={resolveServerUrl(photo.url)}
            cachePolicy="memory-disk"
            transition={PHOTO_FADE_MS}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="px-3 py-2">
          <Text variant="smallStrong">{t(`dinerPhotos.kind.${photo.kind}`)}</Text>
          <Text variant="caption" color="muted">
            {date}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}
