import { screen } from '@testing-library/react-native';

import { advanceTime, getPlaceNames, pressControl, renderApp, restartApp } from '../../support/app';
import { buildTag, NOW } from '../../support/builders';
import { getMarkerTitles, MAP_PLACES, renderMap, showMap } from '../../support/map';
import { getLastParams, server, stallRequests, stubSearch } from '../../support/server';
import { setOnline } from '../../support/services';

const SEARCH = '/places/search';
const TIME_TO_CLOSING_MS = 2 * 60_000;
const [ZAATAR, KOMOREBI, TRATTORIA] = MAP_PLACES;
const CLOSING_KOMOREBI = {
  ...KOMOREBI,
  openIntervals: [{ start: NOW, end: '2027-01-14T19:02:00+01:00' }],
};

async function renderOpenPlaces(places) {
  stubSearch({ places });
  await renderApp();
  await pressControl('Open now', 'checkbox');
  await screen.findByText(/places? within/);
}

test.each([
  ['Open now', 'openNow'],
  ['Verified', 'verifiedOnly'],
  ['Dedicated', 'dedicatedOnly'],
])('%s is sent as %s', async (label, parameter) => {
  await renderApp();
  await pressControl(label, 'checkbox');

  expect(getLastParams(SEARCH)[parameter]).toBe(true);
});

test('a filter does not outlast a restart', async () => {
  await renderOpenPlaces([ZAATAR]);
  await restartApp();

  expect(await screen.findByRole('checkbox', { name: 'Open now' })).not.toBeChecked();
});

test('of three matches with one closed, Open now shows the same two in list and map', async () => {
  await renderOpenPlaces([ZAATAR, { ...KOMOREBI, openIntervals: [] }, TRATTORIA]);
  expect(getPlaceNames()).toEqual(['Maison Zaatar', 'Trattoria Verde']);

  await showMap();
  expect(getMarkerTitles()).toEqual(['Maison Zaatar, Lebanese', 'Trattoria Verde, Italian']);
});

test('a place that closes leaves the list, also offline', async () => {
  await renderOpenPlaces([ZAATAR, CLOSING_KOMOREBI]);
  await setOnline(false);
  expect(getPlaceNames()).toContain('Komorebi');

  await advanceTime(TIME_TO_CLOSING_MS);
  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});

test('a place that closes leaves the map', async () => {
  await renderOpenPlaces([ZAATAR, CLOSING_KOMOREBI]);
  await showMap();

  await advanceTime(TIME_TO_CLOSING_MS);
  expect(getMarkerTitles()).toEqual(['Maison Zaatar, Lebanese']);
});

test('a place that closes is replaced by the next open one', async () => {
  await renderOpenPlaces([CLOSING_KOMOREBI]);
  stubSearch({ places: [TRATTORIA] });

  await advanceTime(TIME_TO_CLOSING_MS);
  expect(await screen.findByText('Trattoria Verde')).toBeOnTheScreen();
});

test('a place that closes stays without Open now', async () => {
  stubSearch({ places: [CLOSING_KOMOREBI] });
  await renderApp();
  await screen.findByText('Komorebi');

  await advanceTime(TIME_TO_CLOSING_MS);
  expect(getPlaceNames()).toEqual(['Komorebi']);
});

test('unverified pins vanish before the response to Verified arrives', async () => {
  await renderMap([ZAATAR, { ...KOMOREBI, dietTags: [buildTag('vegan', { state: 'verified' })] }]);
  stallRequests(SEARCH);
  await pressControl('Verified', 'checkbox');

  expect(getMarkerTitles()).toEqual(['Komorebi, Japanese']);
});

test('a cached list shows only dedicated places under Dedicated', async () => {
  stubSearch({
    places: [ZAATAR, { ...KOMOREBI, dietTags: [buildTag('vegan', { isDedicated: true })] }],
  });
  await renderApp();
  await screen.findByText('Komorebi');
  server.onGet(SEARCH).timeout();

  await pressControl('Dedicated', 'checkbox');
  await screen.findByText('Search is offline');
  expect(getPlaceNames()).toEqual(['Komorebi']);
});

test('a cached list is labelled with the filter that it was found with', async () => {
  await renderOpenPlaces([ZAATAR]);
  await setOnline(false);

  expect(screen.getByText(/Near me · Any diet · Open now · updated/)).toBeOnTheScreen();
});

test('an active filter can be turned off offline', async () => {
  await renderOpenPlaces([ZAATAR, { ...KOMOREBI, openIntervals: [] }]);
  await setOnline(false);
  await pressControl('Open now', 'checkbox');

  expect(getPlaceNames()).toEqual(['Maison Zaatar', 'Komorebi']);
});

test('the list explains what Dedicated means', async () => {
  await renderApp();
  await pressControl('Dedicated', 'checkbox');

  expect(await screen.findByText('Dedicated: the whole menu suits the diet.')).toBeOnTheScreen();
});
