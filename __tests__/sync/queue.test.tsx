import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { useQueueStore } from '@/lib/stores/queueStore';

import {
  delayResponse,
  getHeart,
  getServerPlaceIds,
  pressHeart,
  renderSignedIn,
} from '../support/account';
import { handleAccountRequest, stubAccountRoutes } from '../support/accountServer';
import {
  advanceTime,
  getPlaceNames,
  killApp,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
} from '../support/app';
import { buildFavorite, buildFavorites } from '../support/favorites';
import { server } from '../support/server';
import { setOnline } from '../support/services';

/** Stores `favorites` as hearts that were tapped while signed out. */
function seedQueue(favorites) {
  const entries = favorites.map((payload) => ({
    id: payload.placeId,
    kind: 'favorite',
    key: `favorite:${payload.placeId}`,
    userId: null,
    payload,
  }));
  useQueueStore.setState({ entries });
}

test('an offline heart survives a restart, and is sent once on reconnect', async () => {
  await renderSignedIn();
  await setOnline(false);
  await pressHeart();
  await restartApp('/favorites');
  await screen.findByText("Will sync when you're online");

  await setOnline(true);
  await screen.findByText('Synced');
  expect(getServerPlaceIds()).toEqual(['Maison-Zaatar']);
  expect(server.history.put).toHaveLength(1);
});

test('a heart whose request was interrupted by a kill is sent again, unchanged', async () => {
  await renderSignedIn();
  delayResponse(server.onPut('/me/favorites'));
  await pressHeart();
  await restartApp('/favorites');

  await screen.findByText('Synced');
  const [firstRequest, secondRequest] = server.history.put;
  expect(secondRequest.data).toBe(firstRequest.data);
  expect(getServerPlaceIds()).toEqual(['Maison-Zaatar']);
});

test('a heart shows after a kill between the writes of the queue and the favorites', async () => {
  await renderApp();
  await pressHeart();
  await killApp();
  await AsyncStorage.removeItem('sumac.favorites');

  await launchApp('/favorites');
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});

test('a removal made while the heart is in flight is not undone by its response', async () => {
  await renderSignedIn();
  const deliverResponse = delayResponse(server.onPut('/me/favorites'));
  delayResponse(server.onDelete('/me/favorites'));
  await pressHeart();
  await pressHeart();

  await deliverResponse();
  expect(getHeart()).not.toBeChecked();
  expect(getServerPlaceIds()).toEqual([]);
});

test.each([
  ['a timeout', (handler) => handler.timeout()],
  ['status 429', (handler) => handler.reply(429)],
  ['status 500', (handler) => handler.reply(500)],
])('%s is retried after a delay', async (_, stubFailure) => {
  await renderSignedIn();
  stubFailure(server.onPut('/me/favorites'));
  await pressHeart();
  stubAccountRoutes();
  expect(getServerPlaceIds()).toEqual([]);

  await advanceTime(1_000);
  expect(getServerPlaceIds()).toEqual(['Maison-Zaatar']);
});

test('Try again on a failed sync sends at once', async () => {
  seedQueue([buildFavorite('Sarrasin')]);
  server.onPut('/me/favorites').networkError();
  await renderSignedIn({ url: '/favorites' });
  await advanceTime(20_000);
  stubAccountRoutes();

  await pressControl('Try again');
  expect(screen.getByText('Synced')).toBeOnTheScreen();
});

test('a refused heart stays on the phone, and the rest of its batch syncs', async () => {
  seedQueue(['First', 'Refused', 'Third'].map((name) => buildFavorite(name)));
  server
    .onPut('/me/favorites')
    .reply((request) => (request.data.includes('Refused') ? [400] : handleAccountRequest(request)));
  await renderSignedIn({ url: '/favorites' });

  await screen.findByText("Some changes didn't sync");
  expect(getServerPlaceIds()).toEqual(['First', 'Third']);
  expect(getPlaceNames()).toContain('Refused');
});

test('1,000 hearts are sent in two requests', async () => {
  seedQueue(buildFavorites(1_000));
  await renderSignedIn();

  expect(getServerPlaceIds()).toHaveLength(1_000);
  expect(server.history.put).toHaveLength(2);
});

describe("a merge that exceeds the account's limit", () => {
  beforeEach(async () => {
    const createdAt = '2027-01-10T00:00:00Z';
    seedQueue(['First', 'Second'].map((name) => buildFavorite(name, { createdAt })));
    await renderSignedIn({ url: '/favorites', favorites: buildFavorites(1_999) });
  });

  test('syncs what fits and keeps the rest on the phone', () => {
    expect(getServerPlaceIds().slice(1_999)).toEqual(['First']);
    expect(getPlaceNames()).toContain('Second');
    expect(screen.getByText(/^1 place is on this phone only/)).toBeOnTheScreen();
  });

  test('syncs the rest once a removal frees capacity', async () => {
    await pressHeart('First');
    expect(getServerPlaceIds().slice(1_999)).toEqual(['Second']);
  });
});
