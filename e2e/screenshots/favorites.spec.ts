import { openTab, signIn } from '../flows/account';
import { getControl, pressControl } from '../flows/controls';
import { openExplore } from '../flows/explore';
import { addToNewTrip, pressHeart, swipeRow } from '../flows/favorites';
import { failRequests, transformResponses } from '../flows/network';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

async function saveFourPlaces(page) {
  const { places } = await openExplore(page, ['Vegan', 'Gluten-free']);
  const names = places.slice(0, 4).map(({ name }) => name);
  for (const name of names) await pressHeart(page, name);
  return names;
}

test('empty, then one place', async ({ page }) => {
  const { places } = await openExplore(page);
  await openTab(page, 'Favorites');
  await captureScreen(page, 'favorites-empty', 'Tap the heart');
  await openTab(page, 'Explore');
  await pressHeart(page, places[0].name);
  await captureScreen(page, 'explore-saved', 'Add to trip');
});

test('trips', async ({ page }) => {
  const names = await saveFourPlaces(page);
  await signIn(page);
  await page.goto('/favorites');
  await addToNewTrip(page, names[0], 'Paris in April');
  await pressControl(page, `Choose a trip for ${names[1]}`);
  await captureScreen(page, 'trip-label', 'New trip');
  await pressControl(page, 'Paris in April', 'radio');
  await captureScreen(page, 'favorites', 'Synced');
  await swipeRow(page, names[0]);
  await captureScreen(page, 'favorites-swipe', 'Remove');
});

test('closed and retired places, and a failed sync', async ({ page }) => {
  await transformResponses(page, '/places/lookup', ({ places: [first, second] }) => ({
    places: [{ ...first, businessStatus: 'closed_permanently' }],
    retiredPlaceIds: [second.placeId],
  }));
  await saveFourPlaces(page);
  await signIn(page);
  await failRequests(page, '/me/*');
  await page.goto('/favorites');
  await getControl(page, /^Remove /).waitFor();
  // Resizing would look up the remaining rows, and retire one of them too.
  await failRequests(page, '/places/lookup');
  await captureScreen(page, 'favorites-problems', 'No longer available');
});
