import { queryOptions } from '@tanstack/react-query';

import { getPlace } from '@/lib/api/places';
import type { Place } from '@/lib/api/schema';
import { findSavedPlace, receivePlaces } from '@/lib/stores/savedPlacesStore';

import { findListedPlace, patchListedPlace } from './placeLists';
import { queryClient } from './queryClient';

export const PLACE_QUERY_KEY = ['place'] as const;

export function getPlaceQuery(placeId: string) {
  return queryOptions({
    queryKey: [...PLACE_QUERY_KEY, placeId],
    queryFn: async ({ signal }) => {
      const detail = await getPlace(placeId, signal);
      // No card may contradict the detail that the user has just seen.
      receivePlaces({ places: detail ? [detail] : [], retiredPlaceIds: detail ? [] : [placeId] });
      if (detail) patchListedPlace(placeId, { dietTags: detail.dietTags });
      return detail;
    },
  });
}

/** Holds a changed card, which an open Detail needs if the change removes it from its search. */
export function getChangedCardKey(placeId: string) {
  return ['changedCard', placeId];
}

/** Returns a cached card of `placeId`. Every cache that holds cards is read here. */
export function findCachedPlace(placeId: string): Place | undefined {
  return (
    findListedPlace(placeId) ??
    findSavedPlace(placeId) ??
    queryClient.getQueryData(getChangedCardKey(placeId))
  );
}
