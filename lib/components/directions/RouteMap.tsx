import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place, Route } from '@/lib/api/schema';
import { BackButton, Text } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { useLocationStore } from '@/lib/stores/locationStore';
import { getEnclosingRegion } from '@/lib/utils/mapRegion';
import { decodeRoutePath } from '@/lib/utils/route';

const HEADER_HEIGHT = 56;
/** The map above the panel is short, so the destination's pin needs more than the usual margin. */
const VERTICAL_MARGIN_FACTOR = 1.5;

interface RouteMapProps {
  place: Place;
  route: Route | undefined;
  /** The height of the panel that covers the bottom of the map. */
  coveredHeight: number;
}

/** Fills the screen with the route to `place`, or with its surroundings while there is none. */
export function RouteMap({ place, route, coveredHeight }: RouteMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const devicePosition = useLocationStore((state) => state.position);
  const { lat, lng } = place;

  // One memo, so that the route is fitted again when the free space changes, and only then.
  const routeProps = useMemo(() => {
    const routePath = route && decodeRoutePath(route);
    const { center, span } = getEnclosingRegion([{ lat, lng }, ...(routePath ?? [])]);
    return {
      routePath,
      camera: { center, span: { ...span, lat: span.lat * VERTICAL_MARGIN_FACTOR } },
      padding: { top: insets.top + HEADER_HEIGHT, bottom: coveredHeight },
    };
  }, [route, lat, lng, insets.top, coveredHeight]);

  return (
    <>
      <MapView
        {...routeProps}
        places={[place]}
        selectedPlaceId={place.placeId}
        devicePosition={route ? devicePosition : null}
      />
      <View
        className="flex-row items-center gap-1.5 px-3.5"
        style={[styles.header, { marginTop: insets.top }]}
      >
        <BackButton variant="overlay" />
        <View className="shrink rounded-full bg-scrim px-4 py-2.5">
          <Text
            role="heading"
            aria-label={t('directions.spokenTitle', { name: place.name })}
            variant="smallStrong"
            color="white"
            numberOfLines={1}
          >
            {place.name}
          </Text>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, pointerEvents: 'box-none' },
});
