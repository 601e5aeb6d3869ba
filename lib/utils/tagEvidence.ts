import { daysInYear, millisecondsInDay } from 'date-fns/constants';

import type { Diet, DietTag } from '@/lib/api/schema';

import { moveToFront } from './arrays';

const MIN_VISIBLE_TAG_COUNT = 2;

/** Returns the UTC days from the last confirmation to `now`, or null if it has no date. */
export function getConfirmationAgeDays({ lastConfirmedAt }: DietTag, now: number): number | null {
  if (!lastConfirmedAt) return null;
  return Math.max(0, Math.floor((now - Date.parse(lastConfirmedAt)) / millisecondsInDay));
}

function isOutdated(tag: DietTag, now: number): boolean {
  return tag.isMatch && (getConfirmationAgeDays(tag, now) ?? 0) > daysInYear;
}

type TagNote = 'dedicated' | 'hasOptions' | 'mixed' | 'outdated';

/** Returns the notes of `tag`. Only a matching tag has `dedicated` or `hasOptions`. */
export function listTagNotes(tag: DietTag, now: number): TagNote[] {
  const notes: TagNote[] = [];
  if (tag.isMatch) notes.push(tag.isDedicated ? 'dedicated' : 'hasOptions');
  if (tag.isMixed) notes.push('mixed');
  if (isOutdated(tag, now)) notes.push('outdated');
  return notes;
}

function hasWarning(tag: DietTag, now: number): boolean {
  return (tag.rejectCount > 0 && tag.state !== 'verified') || isOutdated(tag, now);
}

/** Keeps `userDiets` and every warning visible. Verified or dedicated tags fill up the minimum. */
export function partitionTags(tags: DietTag[], userDiets: Diet[], now: number) {
  const requiredTags = tags.filter((tag) => userDiets.includes(tag.diet) || hasWarning(tag, now));
  const otherTags = moveToFront(
    tags.filter((tag) => !requiredTags.includes(tag)),
    (tag) => tag.state === 'verified' || tag.isDedicated,
  );
  const sortedTags = [...requiredTags, ...otherTags];
  const minCount = Math.max(requiredTags.length, MIN_VISIBLE_TAG_COUNT);
  // Collapsing a single tag would save no space.
  const visibleCount = tags.length === minCount + 1 ? tags.length : minCount;

  return {
    visibleTags: sortedTags.slice(0, visibleCount),
    collapsedTags: sortedTags.slice(visibleCount),
  };
}
