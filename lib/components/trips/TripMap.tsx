import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';

import type { Place } from '@/lib/api/schema';
import { PlaceMap } from '@/lib/components/map/PlaceMap';
import { Banner, EmptyState } from '@/lib/components/ui';
import type { MapCamera } from '@/lib/services/map/types';
import { findSavedPlace, useSavedPlacesStore } from '@/lib/stores/savedPlacesStore';
import { getEnclosingRegion } from '@/lib/utils/mapRegion';
import type { Trip } from '@/lib/utils/trips';

/** The saved cards of `trip` on a map. Explore's filters do not apply. */
export function TripMap({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const places = useSavedPlacesStore(
    useShallow(() => trip.favorites.flatMap(({ placeId }) => findSavedPlace(placeId) ?? [])),
  );

  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-marker-off-outline"
        title={t('trips.map.emptyTitle')}
        message={t('trips.map.emptyMessage')}
      />
    );
  }
  return <FittedMap places={places} missingCount={trip.favorites.length - places.length} />;
}

function FittedMap({ places, missingCount }: { places: Place[]; missingCount: number }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [camera, setCamera] = useState<MapCamera>(() => getEnclosingRegion(places));

  return (
    <PlaceMap
      places={places}
      camera={camera}
      bottomInset={insets.bottom}
      recenterLabel={t('trips.map.recenter')}
      onRecenter={() => setCamera(getEnclosingRegion(places))}
      onCameraChange={setCamera}
    >
      {missingCount > 0 && (
        <Banner
          icon="map-marker-off-outline"
          title={t('trips.map.missing', { count: missingCount })}
          className="mx-gutter"
        />
      )}
    </PlaceMap>
  );
}
