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

export type TagNote = 'dedicated' | 'hasOptions' | 'mixed' | 'outdated';

/** Returns what qualifies a tag. One that does not match promises nothing about the menu. */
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

/** Keeps `userDiets` and every warning in view, then the strongest other tags up to a minimum. */
export function foldTags(tags: DietTag[], userDiets: Diet[], now: number) {
  const pinnedTags = tags.filter((tag) => userDiets.includes(tag.diet) || hasWarning(tag, now));
  const otherTags = moveToFront(
    tags.filter((tag) => !pinnedTags.includes(tag)),
    (tag) => tag.state === 'verified' || tag.isDedicated,
  );
  const sortedTags = [...pinnedTags, ...otherTags];
  const minCount = Math.max(pinnedTags.length, MIN_VISIBLE_TAG_COUNT);
  // Folding a single tag would save no space.
  const visibleCount = tags.length === minCount + 1 ? tags.length : minCount;

  return {
    visibleTags: sortedTags.slice(0, visibleCount),
    foldedTags: sortedTags.slice(visibleCount),
  };
}
