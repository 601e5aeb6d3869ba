import { screen } from '@testing-library/react-native';

import {
  delayResponse,
  getServerPlaceIds,
  pressHeart,
  renderSignedIn,
  signInAs,
  signOut,
  switchAccount,
} from '../support/account';
import { getAccount } from '../support/accountServer';
import { getPlaceNames, navigateTo, pressControl, renderApp } from '../support/app';
import { buildFavorite } from '../support/favorites';
import { server } from '../support/server';
import { services, setOnline } from '../support/services';

test("one account's favorites never reach the next", async () => {
  getAccount('second-user').favorites = [buildFavorite('Komorebi')];
  await renderSignedIn({ favorites: [buildFavorite('Sarrasin')] });
  await switchAccount('second-user');

  await navigateTo('/favorites');
  expect(getPlaceNames()).toEqual(['Komorebi']);
  expect(getServerPlaceIds('second-user')).toEqual(['Komorebi']);
});

test("one account's diets never reach the next, even with a change of units", async () => {
  await renderApp({ diets: ['kosher'] });
  await signInAs();
  await signOut();
  await pressControl('Miles', 'radio');
  await signInAs('second-user');

  expect(getAccount('second-user').preferences).toMatchObject({ diets: [], units: 'mi' });
  expect(screen.getByText('No diet chosen')).toBeOnTheScreen();
});

test('a heart tapped after sign-out goes to whoever signs in', async () => {
  await renderSignedIn();
  await signOut();
  await navigateTo('/');
  await pressHeart();

  await signInAs('second-user');
  expect(getServerPlaceIds('second-user')).toEqual(['Maison-Zaatar']);
});

test('an unsent heart waits for its own account', async () => {
  await renderSignedIn();
  await setOnline(false);
  await pressHeart();
  await switchAccount('second-user');
  await switchAccount('first-user');

  expect(getServerPlaceIds('second-user')).toEqual([]);
  expect(getServerPlaceIds('first-user')).toEqual(['Maison-Zaatar']);
});

test('a removal after sign-out applies only to the account that the favorite came from', async () => {
  getAccount('second-user').favorites = [buildFavorite('Sarrasin')];
  await renderSignedIn({ favorites: [buildFavorite('Sarrasin')] });
  await signOut();
  await navigateTo('/favorites');
  await pressHeart('Sarrasin');
  await signInAs('second-user');
  await switchAccount('first-user');

  expect(getServerPlaceIds('second-user')).toEqual(['Sarrasin']);
  expect(getServerPlaceIds('first-user')).toEqual([]);
});

test('a response for the previous account is ignored', async () => {
  const deliverResponse = delayResponse(server.onGet('/me/favorites'));
  await renderSignedIn({ favorites: [buildFavorite('Sarrasin')] });
  await switchAccount('second-user');
  await navigateTo('/favorites');

  await deliverResponse();
  expect(screen.getByText('Tap the heart to save places')).toBeOnTheScreen();
});

test('a renewed token that arrives after sign-out is not stored', async () => {
  const deliverResponse = delayResponse(server.onPost('/auth/session'));
  await renderSignedIn();
  await signOut();

  await deliverResponse();
  expect(await services.tokenStorage.getToken()).toBeNull();
});
