import { queryOptions, skipToken } from '@tanstack/react-query';

import type { Coordinates, SearchResult } from '@/lib/api/schema';
import { type SearchFilter, searchPlaces } from '@/lib/api/search';
import type { SearchArea } from '@/lib/stores/exploreStore';
import { setLastSearch } from '@/lib/stores/lastSearchStore';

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
          const search = { ...result, area, center, filter, completedAt: Date.now() };
          if (search.places.length > 0) setLastSearch(search);
          return search;
        }
      : skipToken,
    // Each search that comes into view is repeated, so the latest one is also the last one seen.
    staleTime: 0,
  });
}
