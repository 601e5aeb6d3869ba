import { openTab, signIn } from '../flows/account';
import { getControl, pressControl } from '../flows/controls';
import { openExplore } from '../flows/explore';
import {
  addAccountFavorites,
  addToNewTrip,
  getFavoriteRow,
  pressHeart,
  swipeRow,
} from '../flows/favorites';
import { setOnline } from '../flows/network';
import { expect, test } from '../support/test';

/** Signs both devices in to one new account, and returns the name of the nearest place. */
async function pairDevices(page, secondPage) {
  const { places } = await openExplore(page);
  const subject = await signIn(page);
  await openTab(page, 'Explore');
  await openExplore(secondPage);
  await signIn(secondPage, { subject });
  await openTab(secondPage, 'Favorites');
  return places[0].name;
}

async function saveNearestPlace(page) {
  const { places } = await openExplore(page);
  await pressHeart(page, places[0].name);
  await openTab(page, 'Favorites');
  return places[0].name;
}

test('a heart tapped offline reaches a second device after reconnecting', async ({
  page,
  secondPage,
}) => {
  const name = await pairDevices(page, secondPage);
  await setOnline(page, false);
  await pressHeart(page, name);
  await page.reload();
  await expect(getControl(page, `Save ${name}`, 'checkbox')).toBeChecked();
  await expect(getFavoriteRow(secondPage, name)).toBeHidden();

  await setOnline(page, true);
  await expect(getFavoriteRow(secondPage, name)).toBeVisible();
});

test('a trip set on one device appears on the other', async ({ page, secondPage }) => {
  const name = await pairDevices(page, secondPage);
  await pressHeart(page, name);
  await openTab(page, 'Favorites');

  await addToNewTrip(secondPage, name, 'Paris in May');
  await expect(getControl(page, 'Paris in May', 'heading')).toBeVisible();
});

test('signing in again after deleting the account finds no favorites', async ({ page }) => {
  await saveNearestPlace(page);
  const subject = await signIn(page, { provider: 'Apple' });
  await pressControl(page, /Delete account/);
  await pressControl(page, 'Delete my account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();

  await signIn(page, { subject, provider: 'Apple' });
  await openTab(page, 'Favorites');
  await expect(page.getByText('Tap the heart to save places')).toBeVisible();
});

test('a swipe removes a favorite, and Undo brings it back', async ({ page }) => {
  const name = await saveNearestPlace(page);
  await swipeRow(page, name);
  await page.getByTestId('favorite-swipe-action').click();
  await expect(getFavoriteRow(page, name)).toBeHidden();

  await pressControl(page, 'Undo');
  await expect(getFavoriteRow(page, name)).toBeVisible();
});

test('1,000 favorites sync, and scroll to the end with few rows mounted', async ({ page }) => {
  const { places } = await openExplore(page);
  await signIn(page);
  await openTab(page, 'Favorites');

  await addAccountFavorites(page, 1_000, places[0]);

  await expect(async () => {
    await page
      .getByTestId('favorites-list')
      .evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getFavoriteRow(page, 'place-999')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await page.getByTestId('favorite-row').count()).toBeLessThan(50);
});
