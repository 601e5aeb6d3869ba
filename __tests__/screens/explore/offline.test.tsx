import { screen } from '@testing-library/react-native';

import { getPlaceNames, killApp, launchApp, pressControl, renderApp } from '../../support/app';
import { buildPlace, buildTag } from '../../support/builders';
import { server, stubSearch } from '../../support/server';
import { services, setOnline } from '../../support/services';

async function restartOffline() {
  await killApp();
  await setOnline(false);
  jest.setSystemTime(Date.now() + 2 * 3_600_000);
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
