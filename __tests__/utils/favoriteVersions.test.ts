import { findExcessFavorites, mergeVersions } from '@/lib/utils/favoriteVersions';

import { buildFavorite, buildFavorites } from '../support/favorites';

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
