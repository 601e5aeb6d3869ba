import * as fc from 'fast-check';

import { dietValues } from '@/lib/api/schema';
import { partitionTags } from '@/lib/utils/tagEvidence';

import { buildTag, NOW } from '../support/builders';

const WARNINGS = [
  { state: 'disputed', isMatch: false, rejectCount: 3 },
  { confirmCount: 2, rejectCount: 1, isMixed: true },
  { rejectCount: 1 },
  { state: 'verified', confirmCount: 5, lastConfirmedAt: '2025-06-01T00:00:00Z' },
].map((overrides) => ({ ...overrides, isWarningExpected: true }));

const dietsArbitrary = fc.subarray([...dietValues]);
const tagsArbitrary = dietsArbitrary.chain((diets) =>
  fc.tuple(
    ...diets.map((diet) =>
      fc
        .oneof(fc.constantFrom({}, { isDedicated: true }), fc.constantFrom(...WARNINGS))
        .map((overrides) => buildTag(diet, overrides)),
    ),
  ),
);

test("no warning and none of the user's diets is ever collapsed", () => {
  fc.assert(
    fc.property(tagsArbitrary, dietsArbitrary, (tags, userDiets) =>
      partitionTags(tags, userDiets, Date.parse(NOW)).collapsedTags.every(
        (tag) => !tag.isWarningExpected && !userDiets.includes(tag.diet),
      ),
    ),
  );
});

test('each tag is either visible or collapsed', () => {
  const getSortedDiets = (tags) => tags.map(({ diet }) => diet).sort();

  fc.assert(
    fc.property(tagsArbitrary, dietsArbitrary, (tags, userDiets) => {
      const { visibleTags, collapsedTags } = partitionTags(tags, userDiets, Date.parse(NOW));
      expect(getSortedDiets([...visibleTags, ...collapsedTags])).toEqual(getSortedDiets(tags));
    }),
  );
});
