import { openTab, signIn } from '../flows/account';
import { pressControl } from '../flows/controls';
import { openExplore } from '../flows/explore';
import { failRequests } from '../flows/network';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await openExplore(page, ['Vegan', 'Gluten-free']);
  await openTab(page, 'Profile');
});

test('signed out', async ({ page }) => {
  await captureScreen(page, 'profile-signed-out', 'Sign in with Apple');
  await pressControl(page, 'Sign in with Google');
  await captureScreen(page, 'dev-account-picker', 'Another account');
  await pressControl(page, 'Simulate a failure');
  await captureScreen(page, 'profile-sign-in-failed', "couldn't sign you in");
  await pressControl(page, /Every search starts/);
  await captureScreen(page, 'profile-diets', 'Pick any that apply');
});

test('signed in', async ({ page }) => {
  await signIn(page);
  await page.reload();
  await captureScreen(page, 'profile', 'Synced');
  await pressControl(page, /Delete account/);
  await captureScreen(page, 'profile-delete', 'Delete your account?');
  await failRequests(page, '/me/*', 401);
  await page.reload();
  await captureScreen(page, 'profile-expired', 'Your session has expired');
});
