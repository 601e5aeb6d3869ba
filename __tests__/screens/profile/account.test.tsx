import { screen } from '@testing-library/react-native';

import { pressHeart, renderSignedIn, signInAs, signOut } from '../../support/account';
import { getAccount, getSessionTokens } from '../../support/accountServer';
import {
  getPlaceNames,
  killApp,
  navigateTo,
  pressControl,
  readStorage,
  renderApp,
} from '../../support/app';
import { buildFavorite } from '../../support/favorites';
import { getRequests, server } from '../../support/server';
import { services } from '../../support/services';

const renderProfile = () =>
  renderSignedIn({ url: '/profile', favorites: [buildFavorite('Sarrasin')] });

async function confirmDeletion() {
  await navigateTo('/profile');
  await pressControl('Delete account');
  await pressControl('Delete my account');
}

test('signing out revokes the session', async () => {
  await renderProfile();
  await signOut();

  expect(getSessionTokens()).toEqual([]);
});

test('signing out deletes the stored token', async () => {
  await renderProfile();
  await signOut();

  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('signing out keeps a local copy, even when the server is unreachable', async () => {
  await renderProfile();
  server.onDelete('/auth/session').networkError();
  await signOut();

  await navigateTo('/favorites');
  expect(screen.getByText('On this phone only')).toBeOnTheScreen();
  expect(getPlaceNames()).toEqual(['Sarrasin']);
});

test('cancelling the confirmation deletes nothing', async () => {
  await renderProfile();
  await pressControl('Delete account');

  await pressControl('Cancel');
  expect(getRequests('/me')).toEqual([]);
});

test("deletion leaves none of the account's data or queued changes on the phone", async () => {
  getAccount().favorites = [buildFavorite('Sarrasin'), buildFavorite('Komorebi')];
  await renderApp({ diets: ['kosher'] });
  await signInAs();
  await navigateTo('/favorites');
  server.onDelete('/me/favorites').networkError();
  await pressHeart('Komorebi');

  await confirmDeletion();
  await killApp();
  expect(await readStorage()).not.toMatch(/Sarrasin|Komorebi|kosher|user-\d/);
  expect(await services.tokenStorage.getToken()).toBeNull();
});

test('a failed deletion says so and keeps the favorites', async () => {
  await renderProfile();
  server.onDelete('/me').networkError();

  await confirmDeletion();
  expect(await screen.findByText(/We couldn't delete your account/)).toBeOnTheScreen();
  await navigateTo('/favorites');
  expect(getPlaceNames()).toEqual(['Sarrasin']);
});
