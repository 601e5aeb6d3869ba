import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates, SearchResult } from '@/lib/api/schema';
import { MapButton } from '@/lib/components/map/MapButton';
import { PlaceMap } from '@/lib/components/map/PlaceMap';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useMapResults } from '@/lib/hooks/useMapResults';
import type { PlaceSearch } from '@/lib/hooks/usePlaceSearch';
import { useSearchCamera } from '@/lib/hooks/useSearchCamera';
import { formatDistance } from '@/lib/i18n/format';
import { useServices } from '@/lib/services/services';
import { restoreNamedArea, selectMapArea, useExploreStore } from '@/lib/stores/exploreStore';
import { refreshLocation } from '@/lib/stores/locationStore';
import { useUnits } from '@/lib/stores/preferencesStore';

import { MapNotice } from './MapNotice';

interface ResultMapProps extends PlaceSearch {
  center: Coordinates;
  /** These float above the map, which would shift if they took space from it. */
  banners: ReactNode;
}

export function ResultMap({ state, center, refresh, banners }: ResultMapProps) {
  const { t } = useTranslation();
  const { location } = useServices();
  const isOnline = useIsOnline();
  const namedArea = useExploreStore((exploreState) => exploreState.namedArea);
  const { places, circle } = useMapResults(state, center);
  const { camera, setCamera, fitResults, pannedCenter, setPannedCenter } = useSearchCamera(
    center,
    state.search,
  );
  const canSearchArea = pannedCenter !== null && isOnline;

  function handleRecenter() {
    restoreNamedArea();
    if (namedArea.kind === 'device') void refreshLocation(location);
  }

  return (
    <PlaceMap
      places={places}
      circle={circle}
      camera={camera}
      recenterLabel={
        namedArea.kind === 'city'
          ? t('explore.map.recenterOnCity', { city: namedArea.name })
          : t('explore.map.recenterOnDevice')
      }
      summary={
        !canSearchArea &&
        state.search &&
        places.length > 0 && <SummaryButton search={state.search} onPress={fitResults} />
      }
      onRecenter={handleRecenter}
      onCameraChange={setCamera}
      onGestureEnd={setPannedCenter}
    >
      {banners}
      <MapNotice state={state} refresh={refresh} />
      {canSearchArea && (
        <MapButton
          icon="magnify"
          label={t('explore.map.searchArea')}
          onPress={() => selectMapArea(pannedCenter)}
        />
      )}
      {!canSearchArea && state.status === 'loading' && (
        <MapButton isLoading icon="magnify" label={t('explore.map.searching')} />
      )}
    </PlaceMap>
  );
}

/** Counts the results and brings them into view: a new filter's may all be outside it. */
function SummaryButton({ search, onPress }: { search: SearchResult; onPress: () => void }) {
  const { t } = useTranslation();
  const units = useUnits();
  const values = { count: search.places.length, radius: formatDistance(search.radiusM, units) };
  const summary = t('explore.map.summary', values);
  useAnnouncement(summary);

  return (
    <MapButton
      icon="fit-to-screen-outline"
      label={summary}
      spokenLabel={t('explore.map.showResults', values)}
      onPress={onPress}
    />
  );
}
