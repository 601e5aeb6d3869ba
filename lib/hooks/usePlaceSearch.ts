import { isUnreachableError } from '@/lib/api/errors';
import type { Coordinates } from '@/lib/api/schema';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { useServices } from '@/lib/services/services';
import { type LocationFailure, refreshLocation } from '@/lib/stores/locationStore';
import { useWatchedPlaces } from '@/lib/stores/watchedPlacesStore';

import { useIsOnline } from './useIsOnline';
import { useLastSearch } from './useLastSearch';
import { useNow } from './useNow';
import { useSearchCenter } from './useSearchCenter';
import { useSearchFilter } from './useSearchFilter';
import { useSearchQuery } from './useSearchQuery';

export type SearchState =
  | { status: 'loading' | 'offline' | 'error'; search?: undefined }
  | { status: 'noLocation'; failure: LocationFailure; search?: undefined }
  /** `cached` is an earlier search, shown because the current one cannot run. */
  | { status: 'current' | 'cached'; search: CompletedSearch };

export interface PlaceSearch {
  state: SearchState;
  /** The centre of the search in `state`, or else of the requested one. Null without a position. */
  center: Coordinates | null;
  isFetching: boolean;
  refresh: () => Promise<void>;
}

/** Runs the search that Explore's area and filters describe, and decides what Explore shows. */
export function usePlaceSearch(): PlaceSearch {
  const { location } = useServices();
  const isOnline = useIsOnline();
  const now = useNow();
  const filter = useSearchFilter();
  const { area, center, failure } = useSearchCenter();
  const { data, error, isFetching, refetch } = useSearchQuery(area, center, filter, now);
  const lastSearch = useLastSearch(filter, now);

  function getState(): SearchState {
    if (data) return { status: isOnline && !error ? 'current' : 'cached', search: data };
    const isUnreachable = !isOnline || isUnreachableError(error);
    if (isUnreachable && lastSearch) return { status: 'cached', search: lastSearch };
    if (!isOnline) return { status: 'offline' };
    if (error) return { status: 'error' };
    if (!center && failure) return { status: 'noLocation', failure };
    return { status: 'loading' };
  }

  async function refresh(): Promise<void> {
    if (area.kind === 'device') void refreshLocation(location);
    // An offline refetch stays pending until the device reconnects.
    if (center && isOnline) await refetch();
  }

  const state = getState();
  useWatchedPlaces(state.search?.places ?? []);
  return { state, center: state.search?.center ?? center, isFetching, refresh };
}
