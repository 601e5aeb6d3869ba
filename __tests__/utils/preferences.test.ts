import { mergePreferences, UNSET_PREFERENCES } from '@/lib/utils/preferences';

import { LAST_WEEK } from '../support/favorites';

test("an account without preferences leaves the region's units", () => {
  const current = { ...UNSET_PREFERENCES, units: 'mi' };
  expect(mergePreferences(current, UNSET_PREFERENCES).units).toBe('mi');
});

test("the server's decision on tied diets is taken", () => {
  const current = { ...UNSET_PREFERENCES, diets: ['vegan'], dietsUpdatedAt: LAST_WEEK };
  const response = { ...current, diets: ['halal', 'vegan'] };
  expect(mergePreferences(current, response).diets).toEqual(['halal', 'vegan']);
});
