import { getControl, pressControl } from '../flows/controls';
import { openDirections, stubRouteSteps } from '../flows/directions';
import { expect, FULLY_VISIBLE, test } from '../support/test';

test('a free user gets the time and the route line, and the steps are locked', async ({ page }) => {
  const { name } = await openDirections(page);

  await expect(page.getByText(/^\d+ min$/)).toBeVisible();
  await expect(page.getByTestId('map-route')).toBeInViewport(FULLY_VISIBLE);
  await expect(page.getByText(`steps to ${name}`)).toBeVisible();
});

test('only the walking route warns about sidewalks', async ({ page }) => {
  await openDirections(page);
  await expect(page.getByText(/sidewalks/)).toBeVisible();
  await pressControl(page, /^Drive · \d+ min$/, 'radio');

  await expect(page.getByText(/sidewalks/)).toBeHidden();
});

test('dragging the handle up brings every step into view', async ({ page }) => {
  await stubRouteSteps(page);
  await openDirections(page);
  await getControl(page, 'Show more steps').hover();
  await page.mouse.down();
  await page.mouse.move(195, 100, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/Rue Rambuteau\sDestination/)).toBeInViewport();
});

test.describe('in Seoul', () => {
  test.use({ geolocation: { latitude: 37.5665, longitude: 126.978 } });

  test('there is no route, and nothing to unlock', async ({ page }) => {
    await openDirections(page);

    await expect(page.getByText('No route available')).toBeVisible();
    await expect(page.getByText(/\d min|Premium/)).toBeHidden();
  });
});
