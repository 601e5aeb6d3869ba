import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { resolveServerUrl } from '@/lib/api/client';
import type { Place } from '@/lib/api/schema';
import { Icon } from '@/lib/components/ui';
import { CUISINE_STYLES } from '@/lib/theme/cuisineStyles';
import { PHOTO_FADE_MS } from '@/lib/theme/motion';

interface PlacePhotoProps {
  cuisine: Place['cuisine'];
  url: string | null;
  iconSize?: number;
  /** Sets the size. */
  className: string;
}

/** A photo over the cuisine's colour and icon, which show while it loads or when there is none. */
export function PlacePhoto({ cuisine, url, iconSize = 52, className }: PlacePhotoProps) {
  const { color, icon } = CUISINE_STYLES[cuisine];

  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center overflow-hidden', className)}
      style={{ backgroundColor: color }}
    >
      {[1.9, 3.4].map((scale) => (
        <View
          key={scale}
          className="absolute rounded-full bg-white opacity-10"
          style={{ width: iconSize * scale, height: iconSize * scale }}
        />
      ))}
      <Icon name={icon} size={iconSize} color="white" />
      {url ? (
        <Image
          source={resolveServerUrl(url)}
          recyclingKey={url}
          cachePolicy="memory-disk"
          transition={PHOTO_FADE_MS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
