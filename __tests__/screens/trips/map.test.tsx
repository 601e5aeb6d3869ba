import { screen } from '@testing-library/react-native';

import { pressHeart } from '../../support/account';
import { pressControl } from '../../support/app';
import {
  advanceFrame,
  clearCameraCommands,
  fireMapEvent,
  getMarkerTitles,
  isInCameraRegion,
  MAP_PLACES,
  pressMarker,
} from '../../support/map';
import { renderTrips } from '../../support/trips';

async function openTripMap(label) {
  await pressControl(`Show ${label} on the map`);
  await fireMapEvent('mapReady');
}

test("the map has a pin for each of the trip's places and no other", async () => {
  await renderTrips();
  await openTripMap('Paris');

  expect(getMarkerTitles()).toEqual(['Komorebi, Japanese', 'Maison Zaatar, Lebanese']);
});

test('recentring fits the whole trip', async () => {
  await renderTrips();
  await openTripMap('Paris');
  clearCameraCommands();
  await pressControl('Show the whole trip');
  await advanceFrame();

  expect(MAP_PLACES.slice(0, 2).map(isInCameraRegion)).toEqual([true, true]);
});

test("removing the trip's first place keeps the others on the map", async () => {
  await renderTrips();
  await openTripMap('Paris');
  await pressMarker('Maison Zaatar, Lebanese');
  await pressHeart('Maison Zaatar');

  expect(getMarkerTitles()).toEqual(['Komorebi, Japanese']);
});

test('removing the only place says that the trip is empty', async () => {
  await renderTrips();
  await openTripMap('São Paulo');
  await pressMarker('Trattoria Verde, Italian');
  await pressHeart('Trattoria Verde');

  expect(screen.getByText('This trip is empty')).toBeOnTheScreen();
});

test('the map counts the places that it cannot show', async () => {
  await renderTrips({ retiredPlaceIds: ['Komorebi'] });
  await openTripMap('Paris');

  expect(screen.getByText("1 place can't be shown on the map")).toBeOnTheScreen();
});

test('a trip with no downloaded place says why it has no map', async () => {
  await renderTrips({ pendingPlaceIds: ['Trattoria-Verde'] });
  await pressControl('Show São Paulo on the map');

  expect(screen.getByText('Nothing to show on the map')).toBeOnTheScreen();
});
