import { getControl, pressControl } from '../flows/controls';
import { openExplore, readAllCards, waitForSearch } from '../flows/explore';
import { expect, FULLY_VISIBLE, test } from '../support/test';

test('every active chip stays in sight on a narrow phone', async ({ page }) => {
  const labels = ['Gluten-free', 'Alcohol-free', 'Open now', 'Verified', 'Dedicated'];
  await openExplore(page, ['Vegan']);
  await page.setViewportSize({ width: 320, height: 568 });
  for (const label of labels) await pressControl(page, label, 'checkbox');
  await getControl(page, 'Dairy-free', 'checkbox').scrollIntoViewIfNeeded();

  for (const label of ['Vegan', ...labels]) {
    await expect(getControl(page, label, 'checkbox')).toBeInViewport(FULLY_VISIBLE);
  }
});

test('Verified lists only places that are verified for the diet', async ({ page }) => {
  await openExplore(page, ['Vegan']);
  const { places } = await waitForSearch(page, () => pressControl(page, 'Verified', 'checkbox'));
  const states = places.map(({ dietTags }) => dietTags.find(({ diet }) => diet === 'vegan').state);

  expect(new Set(states)).toEqual(new Set(['verified']));
  await expect(page.getByText(/^Verified: /)).toBeVisible();
  expect(await readAllCards(page)).toHaveLength(places.length);
});
