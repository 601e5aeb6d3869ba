import { pressControl } from '../flows/controls';
import { openExplore } from '../flows/explore';
import { transformResponses } from '../flows/network';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

const NEAREST_MATCH = { lat: 48.8049, lng: 2.1204, distanceM: 17_900, locality: 'Versailles' };

test('active filters', async ({ page }) => {
  await openExplore(page, ['Vegan']);
  await pressControl(page, 'Verified', 'checkbox');
  await captureScreen(page, 'explore-filters', 'five or more diners');
});

test('the nearest match', async ({ page }) => {
  await openExplore(page, ['Vegan']);
  await transformResponses(page, '/places/search?*', (result) => ({
    ...result,
    places: [],
    isPartial: false,
    nearestMatch: NEAREST_MATCH,
  }));
  await pressControl(page, 'Dedicated', 'checkbox');
  await captureScreen(page, 'explore-nearest-match', 'Search there');
  await pressControl(page, 'Map', 'radio');
  await captureScreen(page, 'map-nearest-match', 'Search there');
});
