import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';

import { getHeart, getServerPlaceIds, pressHeart, renderSignedIn } from '../../support/account';
import { getPlaceNames, navigateTo, pressControl, renderApp } from '../../support/app';
import { buildPlace } from '../../support/builders';
import { buildFavorites } from '../../support/favorites';
import { stubPlaceDetail } from '../../support/places';
import { getRequests, stubSearch } from '../../support/server';
import { services, setOnline } from '../../support/services';

test('signed out, a heart saves the place on the phone alone', async () => {
  await renderApp();
  await pressHeart();

  await navigateTo('/favorites');
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
  expect(getRequests('/me/favorites')).toEqual([]);
});

test('the heart on Restaurant Detail saves the place', async () => {
  stubPlaceDetail();
  await renderSignedIn();
  await pressControl(/^Maison Zaatar/);

  await pressHeart();
  expect(getServerPlaceIds()).toEqual(['Maison-Zaatar']);
});

test('a heart gives haptic feedback', async () => {
  await renderApp();
  await pressHeart();
  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('the heart is a target outside the button that opens the card', async () => {
  await renderApp();
  const card = await screen.findByRole('button', { name: /^Maison Zaatar/ });

  expect(getHeart()).toBeOnTheScreen();
  expect(within(card).queryByRole('checkbox')).toBeNull();
});

test('screen readers get the saved state', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  expect(getHeart()).not.toBeChecked();

  await pressHeart();
  expect(getHeart()).toBeChecked();
});

test('a heart re-renders no card and no other heart', async () => {
  stubSearch({ places: [buildPlace(), buildPlace({ name: 'Sarrasin' })] });
  await renderApp();
  const { props: nameProps } = await screen.findByText('Maison Zaatar');
  const { props: otherHeartProps } = getHeart('Sarrasin');

  await pressHeart();
  expect(screen.getByText('Maison Zaatar').props).toBe(nameProps);
  expect(getHeart('Sarrasin').props).toBe(otherHeartProps);
});

test('a heart beside 1,000 favorites writes less than 200 kB', async () => {
  await renderSignedIn({ favorites: buildFavorites(1_000) });
  await setOnline(false);
  AsyncStorage.multiSet.mockClear();

  await pressHeart();
  expect(AsyncStorage.multiSet.mock.calls.flat(3).join('').length).toBeLessThan(200_000);
});

test('a heart past the limit says so and saves nothing', async () => {
  await renderSignedIn({ favorites: buildFavorites(2_000) });
  await pressHeart();

  expect(screen.getByText(/You can save up to 2,000 places/)).toBeOnTheScreen();
  expect(getHeart()).not.toBeChecked();
  expect(getServerPlaceIds()).toHaveLength(2_000);
});
