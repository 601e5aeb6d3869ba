import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/app';
import { buildPlace } from '../../support/builders';
import { advanceFrame, isInCameraRegion, showMap } from '../../support/map';
import { getLastParams, stubSearch } from '../../support/server';
import { setOnline } from '../../support/services';

const VERSAILLES = { lat: 48.8049, lng: 2.1204 };
const MATCH = { ...VERSAILLES, distanceM: 17_900, locality: 'Versailles' };

async function renderNoMatches(view, nearestMatch, preferences = {}) {
  stubSearch({ places: [], nearestMatch });
  await renderApp(preferences);
  if (view === 'map') await showMap();
  await screen.findByText('No matching places here');
}

describe.each(['list', 'map'])('the empty %s', (view) => {
  test('says where the nearest match is', async () => {
    await renderNoMatches(view, MATCH);
    expect(screen.getByText(/is 17.9 km away, in Versailles/)).toBeOnTheScreen();
  });

  test('searches at the nearest match with one tap', async () => {
    await renderNoMatches(view, MATCH, { diets: ['kosher'] });
    await pressControl('Search there');

    expect(getLastParams('/places/search')).toMatchObject({
      centerLat: MATCH.lat,
      centerLng: MATCH.lng,
      diets: 'kosher',
    });
  });

  test('offers no nearest match when none is known', async () => {
    await renderNoMatches(view, null);
    expect(screen.queryByText('Search there')).toBeNull();
  });

  test('clears one filter and keeps the other', async () => {
    await renderNoMatches(view, null);
    await pressControl('Open now', 'checkbox');
    await pressControl('Verified', 'checkbox');
    await pressControl('Turn off Open now');

    expect(getLastParams('/places/search')).toMatchObject({ openNow: false, verifiedOnly: true });
  });
});

test("a match without a locality is described by its distance, in the user's units", async () => {
  await renderNoMatches('list', { ...MATCH, locality: '' }, { units: 'mi' });
  expect(screen.getByText('The nearest match we know of is 11.1 mi away.')).toBeOnTheScreen();
});

test('the header names the locality of the match', async () => {
  await renderNoMatches('list', MATCH);
  await pressControl('Search there');

  expect(screen.getByRole('button', { name: /now Versailles/ })).toBeOnTheScreen();
});

test('the map moves to the match', async () => {
  await renderNoMatches('map', MATCH);
  stubSearch({ places: [buildPlace(VERSAILLES)] });
  await pressControl('Search there');
  await advanceFrame();

  expect(isInCameraRegion(VERSAILLES)).toBe(true);
});

test('Search there is disabled offline', async () => {
  await renderNoMatches('list', MATCH);
  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Search there' })).toBeDisabled();
});
