import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, pressControl, renderApp } from '../../support/app';
import { createDeferred, PARIS, TOKYO } from '../../support/builders';
import { getLastParams } from '../../support/server';
import { returnToForeground, services } from '../../support/services';

function getSearchCenter() {
  const { centerLat, centerLng } = getLastParams('/places/search');
  return { lat: centerLat, lng: centerLng };
}

test('the search follows a device that moved while the app was in the background', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  services.location.getPosition.mockResolvedValue(TOKYO);

  await returnToForeground();
  await waitFor(() => expect(getSearchCenter()).toEqual(TOKYO));
});

test('a failed fix shows the fallback', async () => {
  services.location.getPosition.mockRejectedValue(new Error('location services are disabled'));
  await renderApp();

  expect(await screen.findByText("We can't find your location")).toBeOnTheScreen();
});

test('a failed fix discards a position that is over 10 minutes old', async () => {
  await renderApp();
  await screen.findByText('Maison Zaatar');
  jest.setSystemTime(Date.now() + 11 * 60_000);
  services.location.getPosition.mockRejectedValue(new Error('the device has no fix'));
  await returnToForeground();

  expect(await screen.findByText("We can't find your location")).toBeOnTheScreen();
});

describe('with permission denied', () => {
  beforeEach(async () => {
    services.location.hasPermission.mockResolvedValue(false);
    await renderApp();
    await screen.findByText('Location is off');
  });

  test('Turn on location opens the system settings', async () => {
    await pressControl('Turn on location');
    expect(services.location.openSettings).toHaveBeenCalled();
  });

  test('a popular city runs the search there', async () => {
    await pressControl('Tokyo');
    expect(getSearchCenter()).toEqual(TOKYO);
  });

  test('Try again searches once permission is granted', async () => {
    services.location.hasPermission.mockResolvedValue(true);
    await pressControl('Try again');
    expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
  });

  test('returning from the settings with permission runs the search', async () => {
    services.location.hasPermission.mockResolvedValue(true);
    await returnToForeground();
    expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
  });
});

describe('with permission but no fix', () => {
  let fix;

  beforeEach(async () => {
    fix = createDeferred();
    services.location.getPosition.mockReturnValue(fix.promise);
    await renderApp();
  });

  test('the fallback appears at 10 s', async () => {
    await advanceTime(9_999);
    expect(screen.queryByText("We can't find your location")).toBeNull();

    await advanceTime(1);
    expect(screen.getByText("We can't find your location")).toBeOnTheScreen();
  });

  test('a late fix replaces the fallback', async () => {
    await advanceTime(15_000);
    fix.resolve(PARIS);

    expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
  });

  test('a late fix does not replace a chosen city', async () => {
    await advanceTime(12_000);
    await pressControl('Tokyo');
    await advanceTime(3_000);
    fix.resolve(PARIS);
    await advanceTime(1_000);

    expect(screen.getByRole('button', { name: 'Change search area, now Tokyo' })).toBeOnTheScreen();
    expect(getSearchCenter()).toEqual(TOKYO);
  });
});
