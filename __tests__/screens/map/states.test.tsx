import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/app';
import { PARIS, TOKYO } from '../../support/builders';
import {
  fireMapEvent,
  getMarkerTitles,
  isInCameraRegion,
  moveMap,
  renderMap,
  showMap,
} from '../../support/map';
import { getLastParams, server, stallRequests, stubSearch } from '../../support/server';
import { services, setOnline } from '../../support/services';

test('pins that fail a new diet vanish before the response arrives', async () => {
  await renderMap();
  stallRequests('/places/search');
  await pressControl('Halal', 'checkbox');

  expect(getMarkerTitles()).toEqual(['Maison Zaatar, Lebanese']);
});

test('the map says that a search is loading', async () => {
  stallRequests('/places/search');
  await renderApp();
  await showMap();

  expect(screen.getByRole('button', { name: 'Searching…' })).toBeBusy();
});

test('an empty map offers to remove a diet', async () => {
  await renderMap([], { diets: ['kosher', 'vegan'] });
  await screen.findByText('No matching places here');
  await pressControl('Remove Vegan');

  expect(getLastParams('/places/search').diets).toBe('kosher');
});

test('a failed search leaves no pins', async () => {
  await renderMap();
  server.onGet('/places/search').reply(500);
  await pressControl('Halal', 'checkbox');
  await screen.findByText("Couldn't load places");

  expect(getMarkerTitles()).toEqual([]);
});

test('a failed search can be retried from the map', async () => {
  server.onGet('/places/search').reply(500);
  await renderApp();
  await showMap();
  stubSearch();
  await pressControl('Try again');

  expect(await screen.findByTestId('map-marker')).toBeOnTheScreen();
});

test('the pins stay under the offline banner', async () => {
  await renderMap();
  await setOnline(false);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getMarkerTitles()).toHaveLength(3);
});

test('Search this area is not offered offline', async () => {
  await renderMap();
  await setOnline(false);
  await moveMap(PARIS);

  expect(screen.queryByText('Search this area')).toBeNull();
});

test('an offline map without cached results says to reconnect', async () => {
  await setOnline(false);
  await renderMap();

  expect(screen.getByText(/Reconnect to search/)).toBeOnTheScreen();
});

test('without a location, a popular city opens the map there', async () => {
  services.location.hasPermission.mockResolvedValue(false);
  stubSearch({ places: [] });
  await renderApp();
  await pressControl('Map', 'radio');
  await pressControl('Tokyo');
  await fireMapEvent('mapReady');

  expect(isInCameraRegion(TOKYO)).toBe(true);
});
