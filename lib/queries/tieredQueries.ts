import type { QueryClient, QueryFilters } from '@tanstack/react-query';

import type { PlaceDetail, Route } from '@/lib/api/schema';
import { lockPlaceDetail, lockRoute, lockSearch } from '@/lib/utils/tiers';

import { PLACE_QUERY_KEY } from './placeQuery';
import { ROUTE_QUERY_KEY } from './routeQuery';
import { type CompletedSearch, SEARCH_QUERY_KEY } from './searchQuery';

const SEARCHES = { queryKey: SEARCH_QUERY_KEY };
const PLACES = { queryKey: PLACE_QUERY_KEY };
const ROUTES = { queryKey: ROUTE_QUERY_KEY };

/** Cuts every cached response down to what the server sends to a free user. */
export function lockTieredQueries(client: QueryClient): void {
  client.setQueriesData<CompletedSearch>(SEARCHES, (search) => search && lockSearch(search));
  client.setQueriesData<PlaceDetail | null>(PLACES, (detail) => detail && lockPlaceDetail(detail));
  client.setQueriesData<Route | null>(ROUTES, (route) => route && lockRoute(route));
}

/** Repeats every request whose response depends on the tier, those in flight included. */
export async function refetchTieredQueries(client: QueryClient): Promise<void> {
  await Promise.all(
    [SEARCHES, PLACES, ROUTES].map(async (filters: QueryFilters) => {
      await client.cancelQueries(filters);
      await client.invalidateQueries(filters);
    }),
  );
}
