import { useMemo } from 'react';

import type { SearchFilter } from '@/lib/api/search';
import { useActiveDiets } from '@/lib/stores/exploreStore';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';

export function useSearchFilter(): SearchFilter {
  const diets = useActiveDiets();
  const cuisine = usePreferencesStore((state) => state.cuisineFilter);
  return useMemo(() => ({ diets, cuisine }), [diets, cuisine]);
}
