import { assert, integer, property } from 'fast-check';

import { findExcessFavorites, mergeVersions } from '@/lib/utils/favoriteVersions';
import { mergePreferences, UNSET_PREFERENCES } from '@/lib/utils/preferences';
import { getNextTimestamp } from '@/lib/utils/timestamps';
import { groupByTrip } from '@/lib/utils/trips';

import { buildFavorite, buildFavorites, LAST_WEEK } from '../support/favorites';

test('an edit is stamped later than the version it replaces, whatever the clock says', () => {
  const instant = integer({ min: 0, max: Date.parse('2999-01-01') });
  assert(
    property(instant, instant, (now, replacedAt) => {
      const timestamp = getNextTimestamp(now, new Date(replacedAt).toISOString());
      expect(Date.parse(timestamp)).toBeGreaterThan(replacedAt);
    }),
  );
});

test('a tombstone wins a tie in either order, however the instant is written', () => {
  const favorite = buildFavorite('a', { updatedAt: '2027-01-14T10:00:00Z' });
  const tombstone = { placeId: 'a', updatedAt: '2027-01-14T10:00:00.000Z' };

  expect(mergeVersions([favorite, tombstone])).toEqual({ a: tombstone });
  expect(mergeVersions([tombstone, favorite])).toEqual({ a: tombstone });
});

test('a full account still has capacity for an edit', () => {
  const [edit, addition] = [buildFavorite('Place 0'), buildFavorite('New')];
  expect(findExcessFavorites([edit, addition], buildFavorites(2_000))).toEqual([addition]);
});

test("an account without preferences leaves the region's units", () => {
  const current = { ...UNSET_PREFERENCES, units: 'mi' };
  expect(mergePreferences(current, UNSET_PREFERENCES).units).toBe('mi');
});

test("the server's decision on tied diets is taken", () => {
  const current = { ...UNSET_PREFERENCES, diets: ['vegan'], dietsUpdatedAt: LAST_WEEK };
  const response = { ...current, diets: ['halal', 'vegan'] };
  expect(mergePreferences(current, response).diets).toEqual(['halal', 'vegan']);
});

test('trips are ordered by their latest favorite, with no trip last', () => {
  const trips = groupByTrip([
    buildFavorite('a', { tripLabel: 'istanbul', createdAt: '2027-01-01T00:00:00Z' }),
    buildFavorite('b', { tripLabel: 'Paris', createdAt: '2027-01-02T00:00:00Z' }),
    buildFavorite('c', { tripLabel: 'İstanbul', createdAt: '2027-01-03T00:00:00Z' }),
    buildFavorite('d', { createdAt: '2027-01-04T00:00:00Z' }),
  ]);

  expect(
    trips.map(({ label, favorites }) => [label, favorites.map(({ placeId }) => placeId)]),
  ).toEqual([
    ['İstanbul', ['c', 'a']],
    ['Paris', ['b']],
    [null, ['d']],
  ]);
});
