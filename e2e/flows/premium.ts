import { openTab, pickAccount } from './account';
import { pressControl } from './controls';
import { openExplore } from './explore';
import { SERVER_URL } from '../support/addresses';
import { localizePart } from '../support/language';
import { expect } from '../support/test';

export async function openPaywall(page) {
  await openTab(page, 'Profile');
  await pressControl(page, /Upgrade to Premium/);
}

/** Presses Subscribe while signed out, and signs in to `subject`, by default a new account. */
export async function startPurchase(page, subject) {
  await pressControl(page, /^Subscribe for/);
  await pressControl(page, 'Sign in with Google');
  await pickAccount(page, subject);
}

/** Buys Premium on the open Paywall, and returns to the screen beneath it. */
export async function buyPremium(page, subject) {
  await startPurchase(page, subject);
  await pressControl(page, 'Confirm purchase');
  await expect(page.getByText(localizePart('Welcome to Premium'))).toBeVisible();
  await pressControl(page, 'Continue');
}

/** Opens the nearest place that has both locked photos and locked reviews. */
export async function openPlaceWithLockedContent(page) {
  for (const { placeId } of (await openExplore(page)).places) {
    const response = await page.request.get(`${SERVER_URL}/places/${placeId}`);
    const { lockedPhotoCount, lockedReviewCount } = await response.json();
    if (lockedPhotoCount > 0 && lockedReviewCount > 0) return page.goto(`/p/${placeId}`);
  }
  throw new Error('No search result has both locked photos and locked reviews');
}
