import { groupByTrip } from '@/lib/utils/trips';

import { buildFavorite } from '../support/favorites';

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
