import { useMemo, useState } from 'react';

import type { Coordinates, NearbyPlace } from '@/lib/api/schema';
import type { MapCircle } from '@/lib/services/map/types';
import { getDistanceM } from '@/lib/utils/distance';
import { matchesFilter } from '@/lib/utils/searchFilter';

import { useNow } from './useNow';
import type { SearchState } from './usePlaceSearch';
import { useSearchFilter } from './useSearchFilter';

interface MapResults {
  places: NearbyPlace[];
  circle?: MapCircle;
}

/** Returns what the map draws. While a search loads, the earlier pins that still match remain. */
export function useMapResults({ status, search }: SearchState, center: Coordinates): MapResults {
  const filter = useSearchFilter();
  const now = useNow();
  const [displayedSearch, setDisplayedSearch] = useState(search);
  if (status !== 'loading' && search !== displayedSearch) setDisplayedSearch(search);

  return useMemo(() => {
    if (!displayedSearch) return { places: [] };
    const { places, radiusM } = displayedSearch;
    const isStillMatch = (place: NearbyPlace) =>
      matchesFilter(place, filter, now) && getDistanceM(center, place) <= radiusM;

    return {
      places: status === 'loading' ? places.filter(isStillMatch) : places,
      circle: { center, radiusM },
    };
  }, [displayedSearch, status, filter, center, now]);
}
