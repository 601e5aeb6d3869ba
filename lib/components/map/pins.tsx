import type { TFunction } from 'i18next';
import { memo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { CuisineIcon } from '@/lib/components/place/CuisineIcon';
import { Text } from '@/lib/components/ui';

const DISC_SIZES = { place: 32, cluster: 38, selectedPlace: 48 };
/** A marker's bitmap is cut to its view, so the view includes the ring and the shadow. */
const FRAME_INSET = 7;

export function getPinLabel(place: Place, t: TFunction): string {
  return t('map.pin', { name: place.name, cuisine: t(`cuisines.${place.cuisine}`) });
}

export function getClusterLabel(placeCount: number, t: TFunction): string {
  return t('map.cluster', { count: placeCount });
}

function PinFrame({ discSize, children }: PropsWithChildren<{ discSize: number }>) {
  const size = discSize + 2 * FRAME_INSET;

  return (
    <View
      collapsable={false}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="rounded-full bg-white p-0.5" style={styles.shadow}>
        {children}
      </View>
    </View>
  );
}

interface PlacePinProps {
  cuisine: Place['cuisine'];
  isSelected: boolean;
}

export function PlacePin({ cuisine, isSelected }: PlacePinProps) {
  const size = isSelected ? DISC_SIZES.selectedPlace : DISC_SIZES.place;

  return (
    <PinFrame discSize={size}>
      <CuisineIcon cuisine={cuisine} size={size} />
    </PinFrame>
  );
}

export const ClusterPin = memo(function ClusterPin({ placeCount }: { placeCount: number }) {
  const size = DISC_SIZES.cluster;

  return (
    <PinFrame discSize={size}>
      <View
        className="items-center justify-center rounded-full bg-primary"
        style={{ width: size, height: size }}
      >
        <Text variant="bodyStrong" color="white" allowFontScaling={false}>
          {placeCount}
        </Text>
      </View>
    </PinFrame>
  );
});

const styles = StyleSheet.create({
  shadow: { boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)' },
});
