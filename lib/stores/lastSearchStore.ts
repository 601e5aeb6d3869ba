import type { CompletedSearch } from '@/lib/queries/searchQuery';

import { createPersistedStore } from './createPersistedStore';

/** The latest search that found a place. Explore shows it while the server is unreachable. */
export const useLastSearchStore = createPersistedStore<{ search: CompletedSearch | null }>(
  { name: 'sumac.lastSearch', version: 1 },
  { search: null },
);

export function getLastSearch(): CompletedSearch | null {
  return useLastSearchStore.getState().search;
}

export function setLastSearch(search: CompletedSearch | null): void {
  if (search !== getLastSearch()) useLastSearchStore.setState({ search });
}
