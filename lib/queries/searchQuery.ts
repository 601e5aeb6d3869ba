import { type QueryClient, queryOptions, skipToken } from '@tanstack/react-query';

import type { Coordinates, SearchResult } from '@/lib/api/schema';
import { type SearchFilter, searchPlaces } from '@/lib/api/search';
import type { SearchArea } from '@/lib/stores/exploreStore';

/** A result with the request that produced it, so that it can be labelled when shown offline. */
export interface CompletedSearch extends SearchResult {
  area: SearchArea;
  center: Coordinates;
  filter: SearchFilter;
  /** Epoch milliseconds. */
  completedAt: number;
}

export const SEARCH_QUERY_KEY = ['search'] as const;

/** The query is disabled while `center` is null. */
export function getSearchQuery(area: SearchArea, center: Coordinates | null, filter: SearchFilter) {
  return queryOptions({
    queryKey: [...SEARCH_QUERY_KEY, area, center, filter],
    queryFn: center
      ? async ({ signal }): Promise<CompletedSearch> => {
          const result = await searchPlaces(center, filter, signal);
          return { ...result, area, center, filter, completedAt: Date.now() };
        }
      : skipToken,
    // Each search that comes into view is repeated, so the latest one is also the last one seen.
    staleTime: 0,
  });
}

/** Returns the cached searches, newest first. */
export function getCachedSearches(client: QueryClient): CompletedSearch[] {
  return client
    .getQueriesData<CompletedSearch>({ queryKey: SEARCH_QUERY_KEY })
    .flatMap(([, search]) => search ?? [])
    .sort((first, second) => first.completedAt - second.completedAt)
    .reverse();
}

/** Returns the latest cached search that found a place. */
export function findLastSearch(client: QueryClient): CompletedSearch | undefined {
  return getCachedSearches(client).find((search) => search.places.length > 0);
}
