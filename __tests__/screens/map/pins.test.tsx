import { fireEvent, screen } from '@testing-library/react-native';
import { Circle, Marker } from 'react-native-maps';

import { advanceTime, getPlaceNames, pressControl } from '../../support/app';
import { buildPlace, PARIS } from '../../support/builders';
import {
  advanceFrame,
  animateCamera,
  animateToRegion,
  fireMapEvent,
  getMarkerTitles,
  MAP_PLACES,
  moveMap,
  pressMarker,
  renderMap,
} from '../../support/map';
import { stubPlaceDetail } from '../../support/places';
import { stallRequests } from '../../support/server';

const FOOD_HALL_NAMES = ['Bao Bar', 'Dosa Stand', 'Taco Counter'];
const FOOD_HALL_PLACES = FOOD_HALL_NAMES.map((name) => buildPlace({ name }));

async function layOutSelection(height) {
  fireEvent(screen.getByTestId('map-selection'), 'layout', { nativeEvent: { layout: { height } } });
  await advanceFrame();
}

test('a pin is named after its place and cuisine', async () => {
  await renderMap([buildPlace()]);

  expect(getMarkerTitles()).toEqual(['Maison Zaatar, Lebanese']);
});

test('the list and the map hold the same places', async () => {
  await renderMap();
  const pinNames = getMarkerTitles().map((title) => title.split(',')[0]);
  await pressControl('List', 'radio');

  expect(pinNames).toHaveLength(MAP_PLACES.length);
  expect(getPlaceNames().sort()).toEqual(pinNames);
});

test('the searched circle is drawn', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
    center: { latitude: PARIS.lat, longitude: PARIS.lng },
    radius: 3000,
  });
});

test('a marker stops tracking view changes once it is drawn', async () => {
  await renderMap([buildPlace()]);
  await advanceTime(1_000);

  expect(screen.getByTestId('map-marker')).toHaveProp('tracksViewChanges', false);
});

describe('selection', () => {
  test('pressing a pin shows its mini card', async () => {
    await renderMap();
    await pressMarker('Komorebi, Japanese');

    expect(getPlaceNames()).toEqual(['Komorebi']);
  });

  test('pressing the map closes the mini card', async () => {
    await renderMap();
    await pressMarker('Komorebi, Japanese');
    await fireMapEvent('press');

    expect(getPlaceNames()).toEqual([]);
  });

  test('only the pins that change are rendered again', async () => {
    await renderMap();
    await pressMarker('Komorebi, Japanese');
    await advanceTime(1_000);
    const renderMarker = jest.spyOn(Marker.prototype, 'render');

    await pressMarker('Trattoria Verde, Italian');
    const renderedTitles = new Set(renderMarker.mock.contexts.map(({ props }) => props.title));
    renderMarker.mockRestore();
    expect(renderedTitles).toEqual(new Set(['Komorebi, Japanese', 'Trattoria Verde, Italian']));
  });

  test('a selected pin is drawn again', async () => {
    await renderMap([buildPlace()]);
    await advanceTime(1_000);
    await pressMarker('Maison Zaatar, Lebanese');

    expect(screen.getByTestId('map-marker')).toHaveProp('tracksViewChanges', true);
  });

  test("the map is padded so that Google's logo stays above the mini card", async () => {
    await renderMap();
    await pressMarker('Komorebi, Japanese');
    await layOutSelection(130);

    expect(screen.getByTestId('map').props.mapPadding.bottom).toBe(130);
  });

  test('the selected pin is centred above its card', async () => {
    await renderMap();
    await pressMarker('Komorebi, Japanese');
    await layOutSelection(130);

    expect(animateCamera.mock.lastCall[0]).toEqual({
      center: { latitude: 48.854, longitude: 2.348 },
    });
  });

  test('the mini card closes when a filter removes its place', async () => {
    await renderMap();
    await pressMarker('Komorebi, Japanese');
    stallRequests('/places/search');
    await pressControl('Halal', 'checkbox');

    expect(getPlaceNames()).toEqual([]);
  });
});

describe('clusters', () => {
  test('pins merge into a cluster when the map zooms out', async () => {
    await renderMap();
    await moveMap(PARIS, { span: 1 });

    expect(getMarkerTitles()).toEqual(['Group of 3 places']);
  });

  test('the selected pin stays out of a cluster', async () => {
    await renderMap();
    await pressMarker('Komorebi, Japanese');
    await moveMap(PARIS, { span: 1 });

    expect(getMarkerTitles()).toEqual(['Group of 2 places', 'Komorebi, Japanese']);
  });

  test('pressing a cluster zooms in until it splits', async () => {
    await renderMap();
    await moveMap(PARIS, { span: 1 });
    animateToRegion.mockClear();
    await pressMarker('Group of 3 places');
    await fireMapEvent('regionChangeComplete', { region: animateToRegion.mock.lastCall[0] });

    expect(getMarkerTitles()).toHaveLength(3);
  });

  test('pressing a cluster at one coordinate lists all of its places', async () => {
    await renderMap(FOOD_HALL_PLACES);
    await pressMarker('Group of 3 places');

    expect(getPlaceNames()).toEqual(FOOD_HALL_NAMES);
  });

  test.each(FOOD_HALL_PLACES)('$name opens from the list of its cluster', async ({ name }) => {
    await renderMap(FOOD_HALL_PLACES);
    await pressMarker('Group of 3 places');
    stubPlaceDetail({ name });
    await pressControl(new RegExp(name));

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });
});
