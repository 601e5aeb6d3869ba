import { randomUUID } from 'node:crypto';

import { openTab, signIn } from '../flows/account';
import { getControl, pressControl } from '../flows/controls';
import { swipeToNextPhoto } from '../flows/detail';
import { openDirections } from '../flows/directions';
import { openExplore, parseCardDistanceM, readAllCards } from '../flows/explore';
import { completeOnboarding } from '../flows/onboarding';
import {
  buyPremium,
  openPaywall,
  openPlaceWithLockedContent,
  startPurchase,
} from '../flows/premium';
import { expect, test } from '../support/test';

/** Buys Premium from Profile, and returns the distances that Explore then shows for `diets`. */
async function readPremiumDistances(page, diets) {
  await completeOnboarding(page, diets);
  await expect(page.getByText(/within 3\skm/)).toBeVisible();
  await openPaywall(page);
  await buyPremium(page);
  await openTab(page, 'Explore');
  await expect(page.getByText(/^\d+ places within 10\skm/)).toBeVisible();
  return (await readAllCards(page)).map(parseCardDistanceM);
}

test('after a purchase, a search in a dense area shows 60 places', async ({ page }) => {
  expect(await readPremiumDistances(page, [])).toHaveLength(60);
});

test('after a purchase, results reach beyond 3 km and up to 10 km', async ({ page }) => {
  const maxDistanceM = Math.max(...(await readPremiumDistances(page, ['Kosher', 'Vegetarian'])));

  expect(maxDistanceM).toBeGreaterThan(3_000);
  expect(maxDistanceM).toBeLessThanOrEqual(10_000);
});

test('tapping the locked steps opens the Paywall', async ({ page }) => {
  await openDirections(page);
  await pressControl(page, /steps to/);

  await expect(getControl(page, 'Sumac Premium', 'heading')).toBeVisible();
});

test('a purchase from Directions returns there with the steps', async ({ page }) => {
  await openDirections(page);
  await pressControl(page, 'Unlock directions');
  await buyPremium(page);

  await expect(page.getByTestId('route-step').first()).toContainText('Head');
});

test("a purchase from the carousel's last page shows the next photo there", async ({ page }) => {
  const carousel = getControl(page, 'Photos', 'slider');
  await openPlaceWithLockedContent(page);
  await swipeToNextPhoto(page);
  await expect(carousel).toHaveAttribute('aria-valuetext', 'Photo 2 of 2');
  await swipeToNextPhoto(page);
  await expect(carousel).toHaveAttribute('aria-valuetext', /with Premium/);
  await carousel.click();
  await buyPremium(page);

  await expect(carousel.locator('img[src*="/photos/2?"]')).toBeInViewport({ ratio: 0.99 });
});

test("tapping the viewer's last page opens the Paywall", async ({ page }) => {
  await openPlaceWithLockedContent(page);
  for (const name of ['View photos', 'Next photo', 'Next photo']) await pressControl(page, name);
  await pressControl(page, 'Photos', 'slider');

  await expect(getControl(page, 'Sumac Premium', 'heading')).toBeVisible();
});

test("a purchase unlocks the account's other device", async ({ page, secondPage }) => {
  await completeOnboarding(secondPage);
  const subject = await signIn(secondPage);
  await completeOnboarding(page);
  await openPaywall(page);
  await buyPremium(page, subject);

  await expect(secondPage.getByText(/^Active until/)).toBeVisible();
});

test.describe('after a purchase and a sign-out', () => {
  let subject;

  test.beforeEach(async ({ page }) => {
    subject = randomUUID();
    await openExplore(page);
    await openPaywall(page);
    await buyPremium(page, subject);
    await pressControl(page, 'Sign out');
    await page.reload();
  });

  test('the same account is not charged again', async ({ page }) => {
    await openPaywall(page);
    await startPurchase(page, subject);

    await expect(page.getByText("You haven't been charged again.")).toBeVisible();
  });

  test('another account can restore the purchase', async ({ page }) => {
    await signIn(page);
    await openPaywall(page);
    await pressControl(page, 'Restore purchases');
    await pressControl(page, 'Confirm restore');

    await expect(page.getByText('Premium restored')).toBeVisible();
  });
});
