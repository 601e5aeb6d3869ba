import { queryOptions, skipToken } from '@tanstack/react-query';

import { getRoute } from '@/lib/api/directions';
import type { Coordinates, TravelMode } from '@/lib/api/schema';
import { getLanguage } from '@/lib/i18n';

export const ROUTE_QUERY_KEY = ['route'] as const;

/** The query is disabled while `origin` is null. */
export function getRouteQuery(placeId: string, origin: Coordinates | null, mode: TravelMode) {
  const language = getLanguage();
  return queryOptions({
    queryKey: [...ROUTE_QUERY_KEY, placeId, mode, origin, language],
    queryFn: origin
      ? ({ signal }) =>
          getRoute(
            { placeId, originLat: origin.lat, originLng: origin.lng, mode, language },
            signal,
          )
      : skipToken,
    // A user on the way keeps the route from the previous origin until the next loads, offline too.
    placeholderData: (previousRoute, previousQuery) => {
      const [, previousPlaceId, previousMode] = previousQuery?.queryKey ?? [];
      return previousPlaceId === placeId && previousMode === mode ? previousRoute : undefined;
    },
  });
}
