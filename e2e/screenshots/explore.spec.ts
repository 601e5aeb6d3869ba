import { getControl, pressControl } from '../flows/controls';
import { openExplore, typeCity } from '../flows/explore';
import { failRequests, setOnline, stallRequests, transformResponses } from '../flows/network';
import { completeOnboarding } from '../flows/onboarding';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

const DIETS = ['Vegan', 'Gluten-free'];
const SEARCH = '/places/search?*';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  for (const diet of DIETS) await pressControl(page, diet, 'checkbox');
  await captureScreen(page, 'onboarding', 'Continue');
});

test('results', async ({ page }) => {
  await openExplore(page, DIETS);
  await captureScreen(page, 'explore', 'nearest first');
  await setOnline(page, false);
  await captureScreen(page, 'explore-offline', 'Offline');
});

test('cuisine sheet', async ({ page }) => {
  await openExplore(page);
  await pressControl(page, 'All cuisines');
  await captureScreen(page, 'cuisine', 'Caribbean');
});

test('long names, missing data and a partial search', async ({ page }) => {
  const name = 'The Extraordinarily Long-Named Neighborhood Kitchen and Sourdough Bakery';
  await transformResponses(page, SEARCH, ({ places: [first, second], ...result }) => ({
    ...result,
    isPartial: true,
    places: [
      { ...first, name, photoUrl: null, hoursValidUntil: null },
      { ...second, rating: null },
    ],
  }));
  await openExplore(page);
  await pressControl(page, 'Halal', 'checkbox');
  await captureScreen(page, 'explore-partial', name);
});

test('loading', async ({ page }) => {
  await stallRequests(page, SEARCH);
  await completeOnboarding(page, DIETS);
  await captureScreen(page, 'explore-loading', 'All cuisines');
});

test('no matches', async ({ page }) => {
  await transformResponses(page, SEARCH, (result) => ({ ...result, places: [] }));
  await completeOnboarding(page, DIETS);
  await captureScreen(page, 'explore-empty', 'No matching places here');
});

test('server error', async ({ page }) => {
  await failRequests(page, SEARCH);
  await completeOnboarding(page);
  await captureScreen(page, 'explore-error', 'Try again');
  await setOnline(page, false);
  await captureScreen(page, 'explore-offline-empty', 'Reconnect to search');
});

test('stale results', async ({ page }) => {
  await transformResponses(page, SEARCH, (result) => ({ ...result, isStale: true }));
  await openExplore(page, DIETS);
  await captureScreen(page, 'explore-stale', 'may be out of date');
});

test('city search', async ({ page }) => {
  await openExplore(page);
  await typeCity(page, 'San');
  await captureScreen(page, 'city-suggestions', 'San Francisco');
  await pressControl(page, /San Francisco/);
  await typeCity(page, 'zzzzqq');
  await captureScreen(page, 'city-not-found', 'City not found');
  await pressControl(page, 'Clear text');
  await captureScreen(page, 'city-search', 'Popular cities');
  await failRequests(page, '/**');
  await getControl(page, 'City', 'textbox').fill('Lisbon');
  await captureScreen(page, 'city-error', "Couldn't search for cities");
});

test('unknown link', async ({ page }) => {
  await page.goto('/unknown');
  await captureScreen(page, 'not-found', 'Explore restaurants');
});

test.describe(() => {
  test.use({ permissions: [] });

  test('location fallback', async ({ page }) => {
    await completeOnboarding(page, DIETS);
    await captureScreen(page, 'explore-no-location', 'Popular cities');
  });
});
