import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { dinerPhotoKindValues } from '@/lib/api/schema';
import { Icon, IconButton, SegmentedControl, Text, Touchable } from '@/lib/components/ui';
import type { PhotoUpload } from '@/lib/hooks/usePhotoUpload';
import { PHOTO_KIND_ICONS } from '@/lib/theme/icons';

import { PhotoSourceButtons } from './PhotoSourceButtons';

interface PhotoFieldProps {
  upload: PhotoUpload;
  /** Starts as a single button. */
  isOptional?: boolean;
  /** Called once the sources, or a new photo, have been laid out. */
  onReveal?: () => void;
}

export function PhotoField({ upload, isOptional = false, onReveal }: PhotoFieldProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!isOptional);
  const { photo, kind, isPending, selectPhoto, setKind } = upload;
  const heightRef = useRef(0);

  // The event also fires when the field only moves, which can round its height up by a pixel.
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > heightRef.current + 1) onReveal?.();
    heightRef.current = layout.height;
  }

  if (!isExpanded) {
    return (
      <Touchable
        className="min-h-12 flex-row items-center justify-center gap-2 rounded-xl border border-dashed border-outline px-3 py-2"
        onPress={() => setIsExpanded(true)}
      >
        <Icon name="camera-plus-outline" color="accent" />
        <Text variant="smallStrong" className="shrink">
          {t('dinerPhotos.add')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className="gap-2.5" onLayout={handleLayout}>
      {photo ? (
        <>
          <View className="h-40 items-end overflow-hidden rounded-[14px] bg-raised p-1">
            <Image
              accessible
              testID="picked-photo"
              alt={t('dinerPhotos.picked')}
              source={photo.uri}
              contentFit="contain"
              style={StyleSheet.absoluteFill}
            />
            {!isPending && (
              <IconButton
                icon="trash-can-outline"
                variant="overlay"
                label={t('dinerPhotos.remove')}
                onPress={() => selectPhoto(null)}
              />
            )}
          </View>
          <SegmentedControl
            canWrap
            label={t('dinerPhotos.kindLabel')}
            segments={dinerPhotoKindValues.map((value) => ({
              value,
              label: t(`dinerPhotos.kind.${value}`),
              icon: PHOTO_KIND_ICONS[value],
            }))}
            value={kind}
            onChange={(value) => !isPending && setKind(value)}
          />
        </>
      ) : (
        <PhotoSourceButtons onPick={selectPhoto} />
      )}
      <Text variant="caption" color="muted">
        {t('dinerPhotos.reviewNote')}
      </Text>
    </View>
  );
}
