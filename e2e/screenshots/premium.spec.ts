import { pickAccount } from '../flows/account';
import { getControl, pressControl } from '../flows/controls';
import { swipeToNextPhoto } from '../flows/detail';
import { openExplore } from '../flows/explore';
import { failRequests, setOnline, stallRequests } from '../flows/network';
import { completeOnboarding } from '../flows/onboarding';
import { openPaywall, openPlaceWithLockedContent, startPurchase } from '../flows/premium';
import { captureScreen } from '../support/capture';
import { localizePart } from '../support/language';
import { expect, FULLY_VISIBLE, test } from '../support/test';

test.describe('Paywall', () => {
  test.beforeEach(async ({ page }) => {
    await completeOnboarding(page);
    await openPaywall(page);
  });

  test('offer, sign-in, failure and offline', async ({ page }) => {
    await captureScreen(page, 'paywall', 'Save 44%');
    await pressControl(page, /^Subscribe for/);
    await captureScreen(page, 'paywall-sign-in', 'Sign in to continue');
    await pressControl(page, 'Sign in with Apple');
    await pickAccount(page);
    await expect(page.getByText('Sandbox purchase')).toBeVisible();
    await pressControl(page, 'Simulate a failure');
    await captureScreen(page, 'paywall-failed', "didn't go through");
    await setOnline(page, false);
    await captureScreen(page, 'paywall-offline', 'Reconnect to subscribe');
    await setOnline(page, true);
    await stallRequests(page, '/me/entitlement');
    await pressControl(page, /^Subscribe for/);
    await captureScreen(page, 'paywall-purchasing', 'Completing your purchase');
  });

  for (const [status, expectedText] of [
    ['loading', 'Subscribe'],
    ['empty', "isn't on sale"],
    ['error', "Couldn't load the plans"],
  ]) {
    test(`plans: ${status}`, async ({ page }) => {
      await page.evaluate((value) => localStorage.setItem('dev.sandboxPlansStatus', value), status);
      await page.goto('/paywall');
      await captureScreen(page, `paywall-plans-${status}`, expectedText);
    });
  }

  test('pending receipt, success and Profile', async ({ page }) => {
    await failRequests(page, '/me/purchases');
    await startPurchase(page);
    await pressControl(page, 'Confirm purchase');
    await captureScreen(page, 'paywall-pending', 'Your purchase is safe');
    await page.unrouteAll();
    await pressControl(page, 'Activate Premium');
    await captureScreen(page, 'paywall-success', 'Welcome to Premium');
    await pressControl(page, 'Continue');
    await captureScreen(page, 'profile-premium', 'Active until');
    await pressControl(page, 'Delete account');
    await captureScreen(page, 'profile-premium-deletion', 'Billing continues');
  });
});

test('locked photos and reviews', async ({ page }) => {
  await openPlaceWithLockedContent(page);
  await pressControl(page, 'View photos');
  await pressControl(page, 'Next photo');
  await pressControl(page, 'Next photo');
  const lockedPage = getControl(page, 'Photos', 'slider')
    .getByText(localizePart(/with Premium/))
    .locator('..');
  await expect(lockedPage).toBeInViewport(FULLY_VISIBLE);
  await captureScreen(page, 'photos-locked', 'Unlock photos');
  await pressControl(page, 'Close');
  await swipeToNextPhoto(page);
  await expect(getControl(page, 'View photos')).toHaveText(/2\D+2/);
  await swipeToNextPhoto(page);
  await expect(lockedPage).toBeInViewport(FULLY_VISIBLE);
  await captureScreen(page, 'detail-locked-photos', 'Unlock photos');
  await page.getByText(localizePart(/more reviews? with/)).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-locked-reviews', /more reviews? with/);
});

test('the end of a full list', async ({ page }) => {
  await openExplore(page);
  // Each viewport changes the height of the cards, and with it the end of the list.
  await page
    .getByTestId('explore-list')
    .evaluate((list) => setInterval(() => (list.scrollTop = list.scrollHeight), 100));
  await captureScreen(page, 'explore-full-list', 'Those are the nearest');
});

test('daily limit', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-14T19:20:00+01:00');
  const { places } = await openExplore(page);
  await page.evaluate(() => {
    const state = { date: '2027-01-14', placeIds: [], detailOpens: 100 };
    localStorage.setItem('sumac.detailOpens', JSON.stringify({ state, version: 1 }));
  });
  await page.goto(`/p/${places[0].placeId}`);
  await captureScreen(page, 'daily-limit', 'Resets at midnight');
});
