// These queries only schedule the lookups. The cards themselves live in the saved places store.
import { queryOptions } from '@tanstack/react-query';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { lookUpPlaces, MAX_LOOKUP_REFRESH_COUNT, MAX_LOOKUP_SIZE } from '@/lib/api/placeLookup';
import { receivePlaces, useSavedPlacesStore } from '@/lib/stores/savedPlacesStore';

async function downloadPlaces(placeIds: string[], batchSize: number): Promise<null> {
  for (let index = 0; index < placeIds.length; index += batchSize) {
    receivePlaces(await lookUpPlaces(placeIds.slice(index, index + batchSize)));
  }
  return null;
}

function isCardStale(placeId: string): boolean {
  const savedPlace = useSavedPlacesStore.getState()[placeId];
  // `checkedAt` is in the future after the clock is set back.
  return !!savedPlace && Math.abs(Date.now() - savedPlace.checkedAt) > millisecondsInHour;
}

/** Downloads one batch of `missingIds`. Each card that arrives changes the key to the next batch. */
export function getMissingPlacesQuery(missingIds: string[]) {
  const placeIds = missingIds.slice(0, MAX_LOOKUP_SIZE);
  return queryOptions({
    queryKey: ['savedPlaces', 'missing', placeIds],
    queryFn: () => downloadPlaces(placeIds, MAX_LOOKUP_SIZE),
    enabled: placeIds.length > 0,
    refetchInterval: millisecondsInMinute,
    staleTime: 0,
    gcTime: 0,
  });
}

/** Refreshes those cards of `placeIds` that were last checked over an hour ago. */
export function getStalePlacesQuery(placeIds: string[]) {
  return queryOptions({
    queryKey: ['savedPlaces', 'stale', placeIds],
    queryFn: () => downloadPlaces(placeIds.filter(isCardStale), MAX_LOOKUP_REFRESH_COUNT),
    staleTime: 0,
    gcTime: 0,
  });
}
