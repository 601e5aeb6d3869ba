import type { QueryKey } from '@tanstack/react-query';

import type { NearbyPlace, Place, PlaceDetail } from '@/lib/api/schema';
import type { SearchFilter } from '@/lib/api/search';
import { patchSavedPlace } from '@/lib/stores/savedPlacesStore';
import { matchesFilter } from '@/lib/utils/searchFilter';

import { NAME_SEARCH_QUERY_KEY } from './nameSearchQuery';
import { findCachedPlace, getChangedCardKey, getPlaceQuery, PLACE_QUERY_KEY } from './placeQuery';
import { queryClient } from './queryClient';
import { SEARCH_QUERY_KEY } from './searchQuery';

type PlaceChange = Partial<Pick<Place, 'dietTags' | 'dinerRating' | 'dinerRatingCount'>>;

/** A cached search. One by name has no filter. */
interface PlaceList {
  places: NearbyPlace[];
  filter?: SearchFilter;
}

const LIST_QUERY_KEYS = [SEARCH_QUERY_KEY, NAME_SEARCH_QUERY_KEY];

/** Applies new votes or ratings to every copy of a place: its detail, searches and saved card. */
export function applyPlaceChange(placeId: string, change: PlaceChange): void {
  const { queryKey: detailKey } = getPlaceQuery(placeId);
  const place = queryClient.getQueryData(detailKey) ?? findCachedPlace(queryClient, placeId);

  if (place) queryClient.setQueryData(getChangedCardKey(placeId), { ...place, ...change });
  patchSavedPlace(placeId, change);
  patchQuery<PlaceDetail>(detailKey, (detail) => ({ ...detail, ...change }));

  for (const [queryKey, list] of getCachedLists()) {
    if (!list) {
      void repeatUnsettledFetch(queryKey);
      continue;
    }
    const isListed = (item: Place) => !list.filter || matchesFilter(item, list.filter, Date.now());
    if (list.places.some((item) => item.placeId === placeId)) {
      const places = list.places
        .map((item) => (item.placeId === placeId ? { ...item, ...change } : item))
        .filter((item) => item.placeId !== placeId || isListed(item));
      patchQuery<PlaceList>(queryKey, () => ({ ...list, places }));
    } else if (place && !isListed(place) && isListed({ ...place, ...change })) {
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

function getCachedLists() {
  return LIST_QUERY_KEYS.flatMap((queryKey) => queryClient.getQueriesData<PlaceList>({ queryKey }));
}

function patchQuery<Data>(queryKey: QueryKey, patchData: (data: Data) => Data): void {
  const state = queryClient.getQueryState<Data | null>(queryKey);
  if (state?.data) {
    // The other fields are no fresher than before.
    queryClient.setQueryData(queryKey, patchData(state.data), { updatedAt: state.dataUpdatedAt });
  }
  void repeatUnsettledFetch(queryKey);
}

/**
 * A response in flight may predate the change, and would undo it. A screen whose request failed
 * shows a copy from another query, which it reads again only when its own query changes.
 */
async function repeatUnsettledFetch(queryKey: QueryKey): Promise<void> {
  const state = queryClient.getQueryState(queryKey);
  if (state?.fetchStatus !== 'fetching' && state?.status !== 'error') return;
  await queryClient.cancelQueries({ queryKey, exact: true });
  await queryClient.invalidateQueries({ queryKey, exact: true });
}
