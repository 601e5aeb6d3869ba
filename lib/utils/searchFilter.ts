import type { DietTag, Place } from '@/lib/api/schema';
import {
  FILTER_FLAGS,
  type FilterFlag,
  type FilterFlags,
  type SearchFilter,
} from '@/lib/api/search';

import { matchesDiet } from './diets';
import { isOpenAt } from './openStatus';

export function listActiveFlags(flags: FilterFlags): FilterFlag[] {
  return FILTER_FLAGS.filter((flag) => flags[flag]);
}

/** Reports whether `place`, cached from an earlier search, may be shown under `filter` at `now`. */
export function matchesFilter(place: Place, filter: SearchFilter, now: number): boolean {
  const { diets, cuisine } = filter;

  /** As on the server, the tag of every diet must qualify, or without diets any one tag. */
  function hasQualifiedTags(isQualified: (tag: DietTag) => boolean): boolean {
    const tags = place.dietTags.filter(isQualified);
    return tags.length > 0 && diets.every((diet) => tags.some((tag) => tag.diet === diet));
  }

  return (
    (cuisine === null || place.cuisine === cuisine) &&
    diets.every((diet) => matchesDiet(place, diet)) &&
    (!filter.openNow || isOpenAt(place, now)) &&
    (!filter.verifiedOnly || hasQualifiedTags((tag) => tag.state === 'verified')) &&
    (!filter.dedicatedOnly || hasQualifiedTags((tag) => tag.isDedicated))
  );
}
