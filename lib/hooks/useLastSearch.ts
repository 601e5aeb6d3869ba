import { millisecondsInDay } from 'date-fns/constants';
import { useMemo } from 'react';

import type { SearchFilter } from '@/lib/api/search';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { useLastSearchStore } from '@/lib/stores/lastSearchStore';
import { matchesFilter } from '@/lib/utils/searchFilter';
import { lockSearch } from '@/lib/utils/tiers';

import { useTier } from './usePremium';

const MAX_AGE_MS = 30 * millisecondsInDay;

/** Returns the stored search with only the places that the tier and `filter` allow, if any. */
export function useLastSearch(filter: SearchFilter, now: number): CompletedSearch | undefined {
  const tier = useTier();
  const storedSearch = useLastSearchStore((state) => state.search);

  return useMemo(() => {
    if (!storedSearch || now - storedSearch.completedAt > MAX_AGE_MS) return undefined;
    const search = tier === 'free' ? lockSearch(storedSearch) : storedSearch;
    const places = search.places.filter((place) => matchesFilter(place, filter, now));
    return places.length > 0 ? { ...search, places } : undefined;
  }, [storedSearch, tier, filter, now]);
}
