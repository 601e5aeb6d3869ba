import { pressControl } from './controls';
import { openExplore } from './explore';
import { transformResponses } from './network';
import { expect } from '../support/test';

/** Completes onboarding with `diets`, shows the map, and returns the search result on it. */
export async function openMap(page, diets = []) {
  const result = await openExplore(page, diets);
  await pressControl(page, 'Map', 'radio');
  await expect(page.getByTestId('map-marker').first()).toBeVisible();
  return result;
}

/** Returns the markers that stand for one place each. */
export function getPins(page) {
  return page.getByTestId('map-marker').and(page.getByLabel(/[,،、]/));
}

/** Drags the map to the right, from its bottom corner, where no pin is. */
export async function dragMap(page, distance) {
  const { x, y, height } = await page.getByTestId('map').boundingBox();
  await page.mouse.move(x + 4, y + height - 4);
  await page.mouse.down();
  await page.mouse.move(x + distance, y + height - 4, { steps: 8 });
  await page.mouse.up();
}

/** Makes each search return three places at one coordinate. */
export function stubFoodHall(page) {
  return transformResponses(page, '/places/search?*', ({ places, ...result }) => {
    const { lat, lng } = places[0];
    return { ...result, places: places.slice(0, 3).map((place) => ({ ...place, lat, lng })) };
  });
}
