import { pressControl } from '../flows/controls';
import { openExplore, waitForSearch } from '../flows/explore';
import { dragMap, getPins, openMap, stubFoodHall } from '../flows/map';
import { stallRequests } from '../flows/network';
import { expect, test } from '../support/test';

test('the pins and clusters add up to the places of the list', async ({ page }) => {
  const { places } = await openMap(page);

  const clusterSizes = await page.getByLabel(/^Group of/).allTextContents();
  const clusteredCount = clusterSizes.reduce((sum, size) => sum + Number(size), 0);
  expect(clusteredCount + (await getPins(page).count())).toBe(places.length);
});

test("a pin shows its place's mini card", async ({ page }) => {
  await openMap(page, ['Vegan']);
  const pin = getPins(page).first();
  await pin.click();

  const name = await page.getByTestId('place-name').textContent();
  expect(await pin.getAttribute('aria-label')).toContain(name);
});

test("the mini card leaves the map's logo uncovered", async ({ page }) => {
  await openMap(page, ['Vegan']);
  await getPins(page).first().click();

  await expect(async () => {
    const logo = await page.getByText('Preview map').boundingBox();
    const card = await page.getByTestId('compact-place-card').boundingBox();
    expect(logo.y + logo.height).toBeLessThanOrEqual(card.y);
  }).toPass();
});

test('Search this area finds the places where the map was dragged to', async ({ page }) => {
  const firstResult = await openMap(page);
  await dragMap(page, 360);
  const { places } = await waitForSearch(page, () => pressControl(page, 'Search this area'));

  expect(places[0].lng).toBeLessThan(Math.min(...firstResult.places.map(({ lng }) => lng)));
  await expect(page.getByTestId('map-marker').first()).toBeInViewport();
});

test('a pin stays in position when a diet is removed', async ({ page }) => {
  await openMap(page, ['Vegan']);
  const expectedBox = await getPins(page).first().boundingBox();
  await stallRequests(page, '/places/search?*');
  await pressControl(page, 'Vegan', 'checkbox');
  await expect(page.getByText('Save as my diets')).toBeVisible();

  expect(await getPins(page).first().boundingBox()).toEqual(expectedBox);
});

test('a place opens from a cluster of three at one coordinate', async ({ page }) => {
  await stubFoodHall(page);
  const { places } = await openMap(page);
  await pressControl(page, 'Group of 3 places');
  await expect(page.getByTestId('place-name')).toHaveText(places.map(({ name }) => name));
  await page.getByText(places[2].name).click();

  await expect(page).toHaveURL(`/p/${places[2].placeId}`);
});

test('the area name fits beside the view toggle on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openExplore(page);

  const overflow = await page
    .getByText('Near me')
    .evaluate((text) => text.scrollWidth - text.clientWidth);
  expect(overflow).toBe(0);
});
