import { getControl, pressControl } from '../flows/controls';
import {
  openExplore,
  parseCardDistanceM,
  readAllCards,
  typeCity,
  waitForSearch,
} from '../flows/explore';
import { setOnline } from '../flows/network';
import { completeOnboarding } from '../flows/onboarding';
import { expect, test } from '../support/test';

test('onboarding saves the chosen diets', async ({ page }) => {
  await openExplore(page, ['Vegan', 'Gluten-free']);

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/Vegan/, /Gluten-free/]);
});

test('a combined filter shows both tags on every card', async ({ page }) => {
  await openExplore(page, ['Halal', 'Alcohol-free']);

  for (const card of await readAllCards(page)) expect(card).toMatch(/\nHalal\n.*\nAlcohol-free/);
});

test('a combined filter lists the cards in ascending distance', async ({ page }) => {
  await openExplore(page, ['Halal', 'Alcohol-free']);

  const distances = (await readAllCards(page)).map(parseCardDistanceM);
  expect(distances.length).toBeGreaterThan(1);
  expect(distances).toEqual(distances.toSorted((first, second) => first - second));
});

test('a free search in a dense area shows 20 places within 3 km', async ({ page }) => {
  await openExplore(page);

  const distances = (await readAllCards(page)).map(parseCardDistanceM);
  expect(distances).toHaveLength(20);
  expect(Math.max(...distances)).toBeLessThanOrEqual(3_000);
});

test('a city typed without accents can be chosen', async ({ page }) => {
  await openExplore(page);
  await typeCity(page, ' SAO paulo');
  const { places } = await waitForSearch(page, () => pressControl(page, /São Paulo/));

  await expect(page.getByText(places[0].name)).toBeVisible();
  expect(places[0].countryCode).toBe('BR');
});

test('an unknown city shows City not found and leaves the search centre unchanged', async ({
  page,
}) => {
  const { places } = await openExplore(page);
  await typeCity(page, 'zzzzqq');
  await page.keyboard.press('Enter');
  await expect(page.getByText('City not found')).toBeVisible();

  await pressControl(page, 'Back');
  await expect(getControl(page, 'Change search area, now Near me')).toBeVisible();
  await expect(page.getByText(places[0].name)).toBeVisible();
});

test('an offline restart shows the last results', async ({ page }) => {
  const { places } = await openExplore(page, ['Kosher']);
  await setOnline(page, false);
  await page.reload();

  await expect(page.getByText(/Near me · Kosher · updated/)).toBeVisible();
  await expect(page.getByText(places[0].name)).toBeVisible();
});

test.describe('with location permission denied', () => {
  test.use({ permissions: [] });

  test('Explore offers the three fallback actions', async ({ page }) => {
    await completeOnboarding(page);

    const cities = ['Paris', 'Tokyo', 'New York', 'Istanbul', 'London', 'Dubai'];
    for (const name of ['Turn on location', 'Try again', ...cities]) {
      await expect(getControl(page, name)).toBeVisible();
    }
  });

  test('tapping Tokyo centres the results on Tokyo', async ({ page }) => {
    await completeOnboarding(page);
    const { places } = await waitForSearch(page, () => pressControl(page, 'Tokyo'));

    await expect(page.getByText(places[0].name)).toBeVisible();
    expect(places[0].lat).toBeCloseTo(35.68, 1);
    expect(places[0].lng).toBeCloseTo(139.77, 1);
  });
});
