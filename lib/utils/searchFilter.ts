import type { Place } from '@/lib/api/schema';
import type { SearchFilter } from '@/lib/api/search';

import { matchesDiet } from './diets';

/** Reports whether `place`, cached from an earlier search, may be shown under `filter`. */
export function matchesFilter(place: Place, { diets, cuisine }: SearchFilter): boolean {
  return (
    (cuisine === null || place.cuisine === cuisine) &&
    diets.every((diet) => matchesDiet(place, diet))
  );
}
