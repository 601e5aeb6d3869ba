import type { PlaceDetail } from '@/lib/api/schema';
import { patchSavedPlace } from '@/lib/stores/savedPlacesStore';

import { patchQuery, repeatUnsettledFetch } from './patchQuery';
import {
  belongsInList,
  getCachedLists,
  LIST_QUERY_KEYS,
  patchListedPlace,
  type PlaceChange,
} from './placeLists';
import { findCachedPlace, getChangedCardKey, getPlaceQuery, PLACE_QUERY_KEY } from './placeQuery';
import { queryClient } from './queryClient';

/** Applies new votes or ratings to every copy of a place: its detail, searches and saved card. */
export function applyPlaceChange(placeId: string, change: PlaceChange): void {
  const { queryKey: detailKey } = getPlaceQuery(placeId);
  const place = queryClient.getQueryData(detailKey) ?? findCachedPlace(placeId);

  if (place) queryClient.setQueryData(getChangedCardKey(placeId), { ...place, ...change });
  patchSavedPlace(placeId, change);
  patchListedPlace(placeId, change);
  patchQuery<PlaceDetail>(detailKey, (detail) => ({ ...detail, ...change }));

  for (const { queryKey, list } of getCachedLists()) {
    if (!list) {
      void repeatUnsettledFetch(queryKey);
    } else if (
      place &&
      !belongsInList(place, list) &&
      belongsInList({ ...place, ...change }, list)
    ) {
      // Only the server knows whether a new match is among the nearest.
      void queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }
}

/** Fetches the places in use again, after changes may have been missed. */
export function refreshPlaces(): void {
  for (const queryKey of [PLACE_QUERY_KEY, ...LIST_QUERY_KEYS]) {
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
  }
}
