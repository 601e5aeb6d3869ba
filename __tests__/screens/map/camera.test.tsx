import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/app';
import {
  buildPlace,
  buildSearchResult,
  createDeferred,
  PARIS,
  TOKYO,
} from '../../support/builders';
import {
  advanceFrame,
  animateToRegion,
  clearCameraCommands,
  getMarkerTitles,
  isInCameraRegion,
  MAP_PLACES,
  moveMap,
  renderMap,
  showMap,
} from '../../support/map';
import { getLastParams, server, stallRequests, stubSearch } from '../../support/server';
import { services } from '../../support/services';

const MONTMARTRE = { lat: 48.8867, lng: 2.3431 };

async function searchMapArea(center) {
  await moveMap(center);
  await pressControl('Search this area');
  await advanceFrame();
}

async function selectTokyo() {
  await pressControl(/Change search area/);
  await pressControl(/Tokyo/);
  await advanceFrame();
}

describe('Search this area', () => {
  test('is not offered after a move that the user did not make', async () => {
    await renderMap();
    await moveMap(MONTMARTRE, { isGesture: false });

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  test('searches at the centre of the map', async () => {
    await renderMap();
    await searchMapArea(MONTMARTRE);

    expect(getLastParams('/places/search')).toMatchObject({
      centerLat: 48.8867,
      centerLng: 2.3431,
    });
  });

  test('renames the search area', async () => {
    await renderMap();
    await searchMapArea(MONTMARTRE);

    expect(screen.getByText('Map area')).toBeOnTheScreen();
  });

  test('disappears once pressed', async () => {
    await renderMap();
    await searchMapArea(MONTMARTRE);

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  test('sends a valid longitude from beyond the antimeridian', async () => {
    await renderMap();
    await searchMapArea({ lat: -16.8, lng: 180.25 });

    expect(getLastParams('/places/search').centerLng).toBe(-179.75);
  });

  test('does not move the camera', async () => {
    await renderMap();
    clearCameraCommands();
    stubSearch({ places: [buildPlace(MONTMARTRE)] });
    await searchMapArea(MONTMARTRE);
    await screen.findByText('1 place within 3 km');
    await advanceFrame();

    expect(animateToRegion).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  test('starts with every result and the search centre in view', async () => {
    await renderMap();

    expect([PARIS, ...MAP_PLACES].every(isInCameraRegion)).toBe(true);
  });

  test('stays when a diet changes', async () => {
    await renderMap();
    clearCameraCommands();
    stubSearch({ places: [MAP_PLACES[0]] });
    await pressControl('Halal', 'checkbox');
    await screen.findByText('1 place within 3 km');
    await advanceFrame();

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('moves to a chosen city before its results arrive', async () => {
    await renderMap();
    stallRequests('/places/search');
    await selectTokyo();

    expect(isInCameraRegion(TOKYO)).toBe(true);
  });

  test("fits a chosen city's results", async () => {
    const distantPlace = buildPlace({ lat: TOKYO.lat + 0.025, lng: TOKYO.lng });
    await renderMap();
    stubSearch({ places: [distantPlace] });
    await selectTokyo();

    expect(isInCameraRegion(distantPlace)).toBe(true);
  });

  test('stays where the user moved it while the results were loading', async () => {
    const response = createDeferred();
    server.onGet('/places/search').reply(() => response.promise);
    await renderApp();
    await showMap();
    await moveMap(PARIS);
    clearCameraCommands();

    response.resolve([200, buildSearchResult()]);
    await screen.findByTestId('map-marker');
    await advanceFrame();
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('fits the results of a new filter when their count is pressed', async () => {
    await renderMap();
    stubSearch({ places: [buildPlace(MONTMARTRE)] });
    await pressControl('Vegan', 'checkbox');
    await pressControl('Show the 1 place within 3 km');
    await advanceFrame();

    expect(isInCameraRegion(MONTMARTRE)).toBe(true);
  });

  test('shows the pins on both sides of the antimeridian', async () => {
    services.location.getPosition.mockResolvedValue({ lat: -16.8, lng: 179.999 });
    await renderMap([
      buildPlace({ name: 'East', lat: -16.8, lng: -179.99 }),
      buildPlace({ name: 'West', lat: -16.8, lng: 179.99 }),
    ]);

    expect(getMarkerTitles()).toEqual(['East, Lebanese', 'West, Lebanese']);
  });
});

describe('recentring', () => {
  test('brings a panned map back to the device', async () => {
    await renderMap();
    await moveMap(MONTMARTRE);
    clearCameraCommands();
    await pressControl('Recenter on my location');
    await advanceFrame();

    expect(isInCameraRegion(PARIS)).toBe(true);
  });

  test('follows a device that has moved since the search', async () => {
    await renderMap();
    services.location.getPosition.mockResolvedValue(MONTMARTRE);
    await pressControl('Recenter on my location');
    await advanceFrame();

    expect(isInCameraRegion(MONTMARTRE)).toBe(true);
  });

  test('returns from a map area to the city that it started in', async () => {
    await renderMap();
    await selectTokyo();
    await searchMapArea({ lat: 35.66, lng: 139.7 });
    await pressControl('Recenter on Tokyo');

    expect(getLastParams('/places/search').centerLat).toBe(TOKYO.lat);
  });

  test('has no button while notices and cards leave no room for it', async () => {
    await renderMap();
    const layout = { height: 40 };
    fireEvent(screen.getByTestId('map-free-area'), 'layout', { nativeEvent: { layout } });

    expect(screen.queryByRole('button', { name: 'Recenter on my location' })).toBeNull();
  });
});
