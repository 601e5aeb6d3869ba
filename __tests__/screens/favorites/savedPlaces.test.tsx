import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { getServerPlaceIds, pressHeart, renderSignedIn } from '../../support/account';
import { stubAccountRoutes } from '../../support/accountServer';
import {
  advanceTime,
  getPlaceNames,
  killApp,
  launchApp,
  navigateTo,
  pressControl,
} from '../../support/app';
import { buildPlace } from '../../support/builders';
import { buildFavorite, buildFavorites } from '../../support/favorites';
import { stubPlaceDetail } from '../../support/places';
import { getRequests, server } from '../../support/server';
import { setOnline } from '../../support/services';

function stubLookup(lists) {
  server
    .onPost('/places/lookup')
    .reply(200, { places: [], retiredPlaceIds: [], pendingPlaceIds: [], ...lists });
}

/** Lets the list report its visible rows and look them up. */
async function waitForRefresh() {
  for (let step = 0; step < 3; step++) await advanceTime(500);
}

async function restartAfter(durationMs) {
  await killApp();
  server.resetHistory();
  jest.setSystemTime(Date.now() + durationMs);
  await launchApp('/favorites');
  await waitForRefresh();
}

test("another device's favorite shows and opens offline a year later", async () => {
  await renderSignedIn({ favorites: [buildFavorite('Sarrasin')] });
  await setOnline(false);
  await restartAfter(365 * millisecondsInDay);

  await pressControl(/^Sarrasin/);
  expect(await screen.findByText(/18 Rue des Tilleuls/)).toBeOnTheScreen();
});

describe('with one retired and one permanently closed favorite', () => {
  beforeEach(async () => {
    await renderSignedIn({
      favorites: ['Bistro', 'Retired', 'Shut'].map((name) => buildFavorite(name)),
    });
    stubLookup({
      places: [
        buildPlace({ name: 'Bistro' }),
        buildPlace({ name: 'Shut', businessStatus: 'closed_permanently' }),
      ],
      retiredPlaceIds: ['Retired'],
    });
    await restartAfter(millisecondsInDay);
  });

  test('every row shows, and those two say so', () => {
    expect(screen.getAllByTestId('favorite-row')).toHaveLength(3);
    const [, retiredRow, closedRow] = screen.getAllByTestId('favorite-row');
    expect(retiredRow).toHaveTextContent(/Retired.*No longer available/);
    expect(closedRow).toHaveTextContent(/Shut.*Permanently closed/);
  });

  test('both can be removed', async () => {
    await pressControl('Remove Retired');
    await pressHeart('Shut');
    expect(getServerPlaceIds()).toEqual(['Bistro']);
  });
});

test('a provider outage leaves a saved card as it was', async () => {
  await renderSignedIn({ favorites: [buildFavorite('Sarrasin')] });
  server.onPost('/places/lookup').reply(503, { code: 'provider_unavailable' });
  await restartAfter(millisecondsInDay);

  expect(getRequests('/places/lookup')).not.toEqual([]);
  expect(screen.getByRole('button', { name: /^Sarrasin/ })).toBeOnTheScreen();
});

test('a card that the server cannot supply yet is requested again', async () => {
  stubLookup({ pendingPlaceIds: ['Sarrasin'] });
  await renderSignedIn({ url: '/favorites', favorites: [buildFavorite('Sarrasin')] });
  await screen.findByText('Waiting for details');

  stubAccountRoutes();
  await advanceTime(60_000);
  expect(getPlaceNames()).toEqual(['Sarrasin']);
});

test('a visit refreshes only the rows on screen', async () => {
  await renderSignedIn({ favorites: buildFavorites(100) });
  await restartAfter(millisecondsInDay);

  const placeIds = getRequests('/places/lookup').flatMap(({ data }) => JSON.parse(data).placeIds);
  expect(placeIds).toContain('Place-0');
  expect(placeIds).not.toContain('Place-20');
});

test('a visit within the hour looks nothing up', async () => {
  await renderSignedIn({ favorites: buildFavorites(3) });
  server.resetHistory();

  await navigateTo('/favorites');
  await waitForRefresh();
  expect(getRequests('/places/lookup')).toEqual([]);
});

test('opening a favorite updates its row', async () => {
  await renderSignedIn({ url: '/favorites', favorites: [buildFavorite('Sarrasin')] });
  stubPlaceDetail({ name: 'Sarrasin', businessStatus: 'closed_temporarily' });
  await pressControl(/^Sarrasin/);

  await pressControl('Back');
  expect(screen.getByTestId('favorite-row')).toHaveTextContent(/Temporarily closed/);
});

test('a stored card that cannot be read is downloaded again', async () => {
  await renderSignedIn({ favorites: [buildFavorite('Sarrasin')] });
  await AsyncStorage.setItem('sumac.savedPlace.v1.Sarrasin', '{"placeId":');
  await restartAfter(0);

  expect(getPlaceNames()).toEqual(['Sarrasin']);
});
