import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getServerPlaceIds, pressHeart, renderSignedIn, signInAs } from '../support/account';
import { getSessionTokens, revokeSessions } from '../support/accountServer';
import {
  advanceTime,
  getPlaceNames,
  killApp,
  launchApp,
  navigateTo,
  readStorage,
  restartApp,
} from '../support/app';
import { buildSearchResult } from '../support/builders';
import { server } from '../support/server';
import { returnToForeground, services } from '../support/services';

const EXPIRED_TITLE = 'Your session has expired';

test('the token is renewed when the app is opened a day later', async () => {
  await renderSignedIn();
  const previousToken = await services.tokenStorage.getToken();
  jest.setSystemTime(Date.now() + 25 * 3_600_000);

  await returnToForeground();
  await advanceTime(0);
  const token = await services.tokenStorage.getToken();
  expect(token).not.toBe(previousToken);
  expect(token).toBe(getSessionTokens().at(-1));
});

test('the token is kept out of unencrypted storage', async () => {
  await renderSignedIn();
  await killApp();

  expect(await readStorage()).not.toContain(await services.tokenStorage.getToken());
});

test('a failed repeat of the last search stores nothing of its request', async () => {
  await renderSignedIn();
  await screen.findByText('Maison Zaatar');
  server.onGet('/places/search').reply(503);
  await returnToForeground();
  await killApp();

  expect(await readStorage()).not.toContain(await services.tokenStorage.getToken());
});

test('an expired session keeps a queued heart until the next sign-in', async () => {
  await renderSignedIn();
  revokeSessions();
  await pressHeart();
  await restartApp('/favorites');
  await screen.findByText(EXPIRED_TITLE);
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);

  await signInAs();
  expect(getServerPlaceIds()).toEqual(['Maison-Zaatar']);
});

describe('a search with a revoked token', () => {
  beforeEach(async () => {
    server
      .onGet('/places/search')
      .reply(({ headers }) =>
        headers.Authorization ? [401, { code: 'unauthorized' }] : [200, buildSearchResult()],
      );
    await renderSignedIn();
  });

  test('succeeds signed out', async () => {
    expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
  });

  test('expires the session', async () => {
    await navigateTo('/profile');
    expect(screen.getByText(EXPIRED_TITLE)).toBeOnTheScreen();
  });
});

test('a token that outlived a reinstall is discarded and revoked', async () => {
  await renderSignedIn();
  await killApp();
  await AsyncStorage.clear();

  await launchApp();
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(getSessionTokens()).toEqual([]);
});

test('a token that cannot be read counts as an expired session', async () => {
  await renderSignedIn();
  await killApp();
  services.tokenStorage.getToken = () => Promise.reject(new Error('decryption failed'));

  await launchApp('/profile');
  expect(await screen.findByText(EXPIRED_TITLE)).toBeOnTheScreen();
});
