import { useMemo } from 'react';

import type { SearchFilter } from '@/lib/api/search';
import { useActiveDiets, useExploreStore } from '@/lib/stores/exploreStore';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';

export function useSearchFilter(): SearchFilter {
  const diets = useActiveDiets();
  const cuisine = usePreferencesStore((state) => state.cuisineFilter);
  const flags = useExploreStore((state) => state.flags);
  return useMemo(() => ({ diets, cuisine, ...flags }), [diets, cuisine, flags]);
}
