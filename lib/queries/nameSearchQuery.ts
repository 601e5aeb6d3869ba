import { queryOptions } from '@tanstack/react-query';

import { findPlacesByName } from '@/lib/api/nameSearch';
import type { Coordinates } from '@/lib/api/schema';

export const NAME_SEARCH_QUERY_KEY = ['nameSearch'] as const;

export function getNameSearchQuery(query: string, center: Coordinates) {
  return queryOptions({
    queryKey: [...NAME_SEARCH_QUERY_KEY, query, center],
    queryFn: ({ signal }) =>
      findPlacesByName({ query, centerLat: center.lat, centerLng: center.lng }, signal),
  });
}
