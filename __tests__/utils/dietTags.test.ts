import * as fc from 'fast-check';

import { dietValues } from '@/lib/api/schema';
import { getTagStatus, listDisplayedTags } from '@/lib/utils/dietTags';

import { buildTag } from '../support/builders';

const REJECTED_ONCE = { providerSignal: false, isMatch: false, rejectCount: 1 };
const DISPUTED = { state: 'disputed', isMatch: false, rejectCount: 3 };

const dietsArbitrary = fc.subarray([...dietValues]);
const tagsArbitrary = fc.uniqueArray(
  fc
    .tuple(fc.constantFrom(...dietValues), fc.constantFrom({}, REJECTED_ONCE, DISPUTED))
    .map(([diet, overrides]) => buildTag(diet, overrides)),
  { selector: (tag) => tag.diet },
);

test("each of the user's diets, and each matching or disputed tag, is displayed once", () => {
  fc.assert(
    fc.property(tagsArbitrary, dietsArbitrary, (tags, userDiets) => {
      const knownDiets = tags.filter((tag) => tag.providerSignal).map((tag) => tag.diet);
      const displayedDiets = listDisplayedTags(tags, userDiets).map((tag) => tag.diet);

      expect(displayedDiets.sort()).toEqual([...new Set([...userDiets, ...knownDiets])].sort());
    }),
  );
});

test('a diet that the place does not match is always displayed as a caution', () => {
  fc.assert(
    fc.property(tagsArbitrary, dietsArbitrary, (tags, userDiets) =>
      listDisplayedTags(tags, userDiets)
        .filter(({ diet }) => !tags.some((tag) => tag.diet === diet && tag.isMatch))
        .every((tag) => ['disputed', 'noEvidence'].includes(getTagStatus(tag))),
    ),
  );
});
