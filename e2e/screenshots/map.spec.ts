import { pressControl } from '../flows/controls';
import { dragMap, getPins, openMap, stubFoodHall } from '../flows/map';
import { failRequests, setOnline, stallRequests, transformResponses } from '../flows/network';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

const DIETS = ['Vegan', 'Gluten-free'];
const SEARCH = '/places/search?*';

test('pins and the mini card', async ({ page }) => {
  await openMap(page, DIETS);
  await captureScreen(page, 'map', 'places within');
  await dragMap(page, 40);
  await getPins(page).first().click();
  await captureScreen(page, 'map-selected', 'Search this area');
  await setOnline(page, false);
  await captureScreen(page, 'map-offline', 'Offline');
});

test('places at one coordinate', async ({ page }) => {
  await stubFoodHall(page);
  await openMap(page, DIETS);
  await pressControl(page, 'Group of 3 places');
  await captureScreen(page, 'map-cluster', '3 places here');
});

test('loading, empty and failed searches', async ({ page }) => {
  await openMap(page, DIETS);
  await stallRequests(page, SEARCH);
  await dragMap(page, 120);
  await pressControl(page, 'Search this area');
  await captureScreen(page, 'map-loading', 'Searching…');
  await transformResponses(page, SEARCH, (result) => ({ ...result, places: [] }));
  await pressControl(page, 'Halal', 'checkbox');
  await captureScreen(page, 'map-empty', 'No matching places here');
  await failRequests(page, SEARCH);
  await pressControl(page, 'Remove Vegan');
  await captureScreen(page, 'map-error', 'Try again');
});
