import { pressControl } from '../flows/controls';
import { openDirections, stubRouteSteps } from '../flows/directions';
import { failRequests, setOnline, stallRequests, transformResponses } from '../flows/network';
import { captureScreen } from '../support/capture';
import { test } from '../support/test';

const DIRECTIONS = '/directions?*';

test('locked steps, a distant place and no location', async ({ page, context }) => {
  await openDirections(page);
  await captureScreen(page, 'directions', 'comes with Premium');
  await context.setGeolocation({ latitude: 51.5074, longitude: -0.1278 });
  await page.reload();
  await captureScreen(page, 'directions-too-far', 'Too far for directions');
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.reload();
  await captureScreen(page, 'directions-no-location', 'to show the way');
});

test('steps', async ({ page }) => {
  await stubRouteSteps(page);
  await openDirections(page);
  await captureScreen(page, 'directions-steps', 'Head north');
  await pressControl(page, 'Show more steps');
  await captureScreen(page, 'directions-expanded', 'Head north');
});

test('loading, no route, error and offline', async ({ page }) => {
  await stallRequests(page, DIRECTIONS);
  await openDirections(page);
  await captureScreen(page, 'directions-loading', 'Walk');
  await transformResponses(page, DIRECTIONS, () => ({ route: null }));
  await page.reload();
  await captureScreen(page, 'directions-no-route', 'No route available');
  await failRequests(page, DIRECTIONS);
  await page.reload();
  await captureScreen(page, 'directions-error', 'Try again');
  await setOnline(page, false);
  await captureScreen(page, 'directions-offline', 'Reconnect to get');
});
