import { replaceEqualDeep } from '@tanstack/react-query';

import type { NearbyPlace, Place } from '@/lib/api/schema';
import type { SearchFilter } from '@/lib/api/search';
import { getLastSearch, setLastSearch } from '@/lib/stores/lastSearchStore';
import { matchesFilter } from '@/lib/utils/searchFilter';

import { NAME_SEARCH_QUERY_KEY } from './nameSearchQuery';
import { patchQuery } from './patchQuery';
import { queryClient } from './queryClient';
import { SEARCH_QUERY_KEY } from './searchQuery';

/** The fields of a place that diners' votes and ratings change. */
export type PlaceChange = Partial<Pick<Place, 'dietTags' | 'dinerRating' | 'dinerRatingCount'>>;

/** The result of a search. One by name has no filter. */
interface PlaceList {
  places: NearbyPlace[];
  filter?: SearchFilter;
}

export const LIST_QUERY_KEYS = [SEARCH_QUERY_KEY, NAME_SEARCH_QUERY_KEY];

/** Returns the searches in the cache, newest first. `list` is undefined until one has succeeded. */
export function getCachedLists() {
  return LIST_QUERY_KEYS.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(({ queryKey }) => ({ queryKey, list: queryClient.getQueryData<PlaceList>(queryKey) }));
}

export function belongsInList(place: Place, { filter }: PlaceList): boolean {
  return !filter || matchesFilter(place, filter, Date.now());
}

/** Returns the newest card of `placeId` in any search. */
export function findListedPlace(placeId: string): NearbyPlace | undefined {
  return [...getCachedLists().map(({ list }) => list), getLastSearch()]
    .flatMap((list) => list?.places ?? [])
    .find((place) => place.placeId === placeId);
}

/** Returns `list` itself when `change` alters nothing in it. */
function patchList<List extends PlaceList>(list: List, placeId: string, change: PlaceChange): List {
  const places = list.places
    .map((place) => (place.placeId === placeId ? { ...place, ...change } : place))
    .filter((place) => place.placeId !== placeId || belongsInList(place, list));
  return replaceEqualDeep(list, { ...list, places });
}

/** Applies `change` in every search that lists `placeId`, or removes it where it no longer matches. */
export function patchListedPlace(placeId: string, change: PlaceChange): void {
  const lastSearch = getLastSearch();
  if (lastSearch) setLastSearch(patchList(lastSearch, placeId, change));

  for (const { queryKey, list } of getCachedLists()) {
    const patchedList = list && patchList(list, placeId, change);
    if (patchedList !== list) patchQuery(queryKey, () => patchedList);
  }
}
