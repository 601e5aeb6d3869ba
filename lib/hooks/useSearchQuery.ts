import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Coordinates } from '@/lib/api/schema';
import type { SearchFilter } from '@/lib/api/search';
import { type CompletedSearch, getSearchQuery } from '@/lib/queries/searchQuery';
import type { SearchArea } from '@/lib/stores/exploreStore';
import { isOpenAt } from '@/lib/utils/openStatus';

/** Returns `search` itself when it loses no place, so that no card or pin re-renders. */
function removeClosedPlaces(search: CompletedSearch | undefined, now: number) {
  if (!search?.filter.openNow) return { search, closedCount: 0 };
  const places = search.places.filter((place) => isOpenAt(place, now));
  const closedCount = search.places.length - places.length;
  return { search: closedCount > 0 ? { ...search, places } : search, closedCount };
}

/** Runs a search. Under `filter.openNow`, a place leaves the result once it is closed at `now`. */
export function useSearchQuery(
  area: SearchArea,
  center: Coordinates | null,
  filter: SearchFilter,
  now: number,
) {
  const { data, error, isFetching, refetch } = useQuery(getSearchQuery(area, center, filter));
  const { search, closedCount } = useMemo(() => removeClosedPlaces(data, now), [data, now]);

  // An open place beyond the result limit may replace the one that closed.
  useEffect(() => {
    if (closedCount > 0) void refetch({ cancelRefetch: false });
  }, [closedCount, refetch]);

  // Until the response arrives, it is unknown whether a list that has emptied has no matches.
  const isAwaitingPlaces = isFetching && closedCount > 0 && search?.places.length === 0;
  return { data: isAwaitingPlaces ? undefined : search, error, isFetching, refetch };
}
