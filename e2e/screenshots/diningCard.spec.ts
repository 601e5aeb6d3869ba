import { openTab } from '../flows/account';
import { pressControl } from '../flows/controls';
import { openExplore } from '../flows/explore';
import { captureScreen } from '../support/capture';
import { localizePart } from '../support/language';
import { test } from '../support/test';

test('in the languages of the staff', async ({ page }) => {
  await openExplore(page, ['Vegan', 'Gluten-free']);
  await page.goto('/dining-card?countryCode=JP');
  await captureScreen(page, 'dining-card-ja', 'こんにちは');
  await pressControl(page, 'العربية', 'radio');
  await captureScreen(page, 'dining-card-ar', 'قيود غذائية');
  await pressControl(page, 'Français', 'radio');
  await page.getByText(localizePart('machine-translated')).last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'dining-card-fr-end', 'Quels plats');
});

test('in a country whose language is missing', async ({ page }) => {
  await openExplore(page, ['Halal']);
  await page.goto('/dining-card?countryCode=KR');
  await captureScreen(page, 'dining-card-fallback', 'the card is in English');
});

test('without diets', async ({ page }) => {
  await openExplore(page);
  await openTab(page, 'Profile');
  await pressControl(page, /Dining card/);
  await captureScreen(page, 'dining-card-empty', 'Choose my diets');
});
