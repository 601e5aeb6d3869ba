import { getControl, pressControl } from '../flows/controls';
import { getFavoriteRow, swipeRow } from '../flows/favorites';
import { expect, test } from '../support/test';

test.describe('a Canadian French device', () => {
  test.use({ locale: 'fr-CA' });

  test('searches in French', async ({ page }) => {
    await page.goto('/');
    await pressControl(page, 'Sans gluten', 'checkbox');
    await pressControl(page, 'Continuer');

    await expect(page.getByText('20 lieux à moins de 3 km')).toBeVisible();
  });
});

test.describe('a Hebrew device', () => {
  test.use({ locale: 'he-IL' });

  test('gets English, left to right', async ({ page }) => {
    await page.goto('/');

    await expect(getControl(page, 'Continue')).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
  });
});

test.describe('an Egyptian Arabic device', () => {
  test.use({ locale: 'ar-EG' });

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await pressControl(page, 'متابعة');
    await expect(page.getByTestId('place-card').first()).toBeVisible();
  });

  test('has its first tab on the right', async ({ page }) => {
    const firstTab = await page.getByRole('tab').first().boundingBox();
    const lastTab = await page.getByRole('tab').last().boundingBox();

    expect(firstTab.x).toBeGreaterThan(lastTab.x);
  });

  test('shows only Western digits', async ({ page }) => {
    await expect(page.getByTestId('explore-list')).not.toContainText(/[\u0660-\u0669]/);
  });

  test('removes a favorite with a swipe to the right', async ({ page }) => {
    const card = page.getByTestId('place-card').first();
    const name = await card.getByTestId('place-name').textContent();
    await card.getByRole('checkbox').click();
    await pressControl(page, 'المفضلة', 'tab');
    await swipeRow(page, name);
    await page.getByTestId('favorite-swipe-action').click();

    await expect(getFavoriteRow(page, name)).toBeHidden();
  });
});
