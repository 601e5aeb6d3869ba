import type { Diet, DietTag } from '@/lib/api/schema';

import { moveToFront } from './arrays';

/** `noEvidence` is a tag with no provider signal, no confirmation and too few rejections to dispute. */
export function getTagStatus(tag: DietTag): DietTag['state'] | 'noEvidence' {
  return tag.isMatch || tag.state === 'disputed' ? tag.state : 'noEvidence';
}

function createEmptyTag(diet: Diet): DietTag {
  return {
    diet,
    providerSignal: false,
    confirmCount: 0,
    rejectCount: 0,
    state: 'unverified',
    isMatch: false,
    isMixed: false,
    isDedicated: false,
    lastConfirmedAt: null,
  };
}

/**
 * Returns a tag for each of `userDiets`, those that do not match first, and then the other `tags`
 * that have evidence.
 */
export function listDisplayedTags(tags: DietTag[], userDiets: Diet[]): DietTag[] {
  const userTags = userDiets.map(
    (diet) => tags.find((tag) => tag.diet === diet) ?? createEmptyTag(diet),
  );
  const otherTags = tags.filter(
    (tag) => !userDiets.includes(tag.diet) && getTagStatus(tag) !== 'noEvidence',
  );
  return [...moveToFront(userTags, (tag) => !tag.isMatch), ...otherTags];
}
