import { screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import {
  advanceTime,
  getPlaceNames,
  killApp,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
} from '../../support/app';
import { buildPlace, buildTag } from '../../support/builders';
import { server, stubSearch } from '../../support/server';
import { services, setOnline } from '../../support/services';

async function restartOffline(delayMs = 2 * millisecondsInHour) {
  await killApp();
  await setOnline(false);
  jest.setSystemTime(Date.now() + delayMs);
  await launchApp();
}

test('a restart shows the last results, labelled with their area, diets and age', async () => {
  services.location.hasPermission.mockResolvedValue(false);
  await renderApp({ diets: ['vegan'] });
  await pressControl('Tokyo');
  await screen.findByText('Maison Zaatar');
  await restartOffline();

  expect(await screen.findByText('Tokyo · Vegan · updated about 2 hours ago')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});

test('the last results stay while the app runs offline for two days', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  services.location.hasPermission.mockResolvedValue(false);
  await killApp();
  await setOnline(false);
  await launchApp('/profile');
  await advanceTime(2 * millisecondsInDay);

  await navigateTo('/');
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});

test('a search made after the clock was set back is the one that a restart shows', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  jest.setSystemTime(Date.now() - millisecondsInHour);
  stubSearch({ places: [buildPlace({ name: 'Sarrasin' })] });
  await pressControl('Vegan', 'checkbox');
  await screen.findByText('Sarrasin');
  await restartOffline();

  expect(getPlaceNames()).toEqual(['Sarrasin']);
});

test('the last results expire 30 days after their search, however often the app starts', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  await restartOffline(29 * millisecondsInDay);
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);

  await restartOffline(2 * millisecondsInDay);
  expect(getPlaceNames()).toEqual([]);
});

test('Reset brings back a saved diet offline', async () => {
  await renderApp({ diets: ['vegan'] });
  await pressControl('Vegan', 'checkbox');
  await setOnline(false);
  await pressControl('Reset');

  expect(screen.getByRole('checkbox', { name: 'Vegan' })).toBeChecked();
});

test('cached results leave out places that fail the saved diets', async () => {
  const glutenFreePlace = buildPlace({ name: 'Sarrasin', dietTags: [buildTag('gluten_free')] });
  stubSearch({ places: [glutenFreePlace] });
  await renderApp({ diets: ['gluten_free'] });
  await screen.findByText('Sarrasin');
  stubSearch({ places: [buildPlace(), glutenFreePlace] });
  await pressControl('Gluten-free', 'checkbox');
  await screen.findByText('Maison Zaatar');
  await restartOffline();

  await screen.findByText('Offline');
  expect(getPlaceNames()).toEqual(['Sarrasin']);
});

test('the search controls are disabled', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  await setOnline(false);

  expect(screen.getByRole('button', { name: /Change search area/ })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Halal' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'All cuisines' })).toBeDisabled();
});

test('a first start without a connection searches on reconnect', async () => {
  await setOnline(false);
  await renderApp();
  await screen.findByText(/Reconnect to search/);

  await setOnline(true);
  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
});

test.each([
  ['a timeout', (handler) => handler.timeout()],
  ['a bad gateway', (handler) => handler.reply(502)],
  ['a gateway timeout', (handler) => handler.reply(504)],
  ['a provider outage', (handler) => handler.reply(503, { code: 'provider_unavailable' })],
])('%s shows the cached places that fit the new filter', async (_, stubFailure) => {
  stubSearch({ places: [buildPlace({ name: 'Steak Frites', dietTags: [] }), buildPlace()] });
  await renderApp();
  await screen.findByText('Steak Frites');
  stubFailure(server.onGet('/places/search'));

  await pressControl('Vegan', 'checkbox');
  await screen.findByText('Search is offline');
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});
