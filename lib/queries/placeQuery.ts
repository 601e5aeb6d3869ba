import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { getPlace } from '@/lib/api/places';
import type { Place } from '@/lib/api/schema';

import { getCachedSearches } from './searchQuery';

export function getPlaceQuery(placeId: string) {
  return queryOptions({
    queryKey: ['place', placeId],
    queryFn: ({ signal }) => getPlace(placeId, signal),
  });
}

/** Returns the newest cached card of `placeId`. Every query that holds cards is read here. */
export function findCachedPlace(client: QueryClient, placeId: string): Place | undefined {
  return getCachedSearches(client)
    .flatMap((search) => search.places)
    .find((place) => place.placeId === placeId);
}
