import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../support/app';
import { PARIS, TOKYO } from '../../support/builders';
import { DIRECTIONS_URL, renderDirections } from '../../support/directions';
import { getRequests, server, stallRequests, stubRoutes } from '../../support/server';
import { returnToForeground, services, setOnline } from '../../support/services';

test('a skeleton shows while the route loads', async () => {
  stallRequests('/directions');
  await renderDirections();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a missing route shows neither a time nor the locked card', async () => {
  stubRoutes({ walk: null, drive: null });
  await renderDirections();

  expect(screen.getByText('No route available')).toBeOnTheScreen();
  expect(screen.queryByText(/\d min|Premium/)).toBeNull();
});

test('the other mode works when one has no route', async () => {
  stubRoutes({ walk: null });
  await renderDirections();
  await pressControl('Drive · 2 min', 'radio');

  expect(screen.getByText('310 m · arrive 19:02')).toBeOnTheScreen();
});

test('a distant place says how far away it is', async () => {
  await renderDirections(TOKYO);

  expect(screen.getByText(/Maison Zaatar is 9,7\d\d km away/)).toBeOnTheScreen();
});

test.each([
  { distanceKm: 49, expectedRequestCount: 2 },
  { distanceKm: 51, expectedRequestCount: 0 },
])(
  'a place $distanceKm km away costs $expectedRequestCount route requests',
  async ({ distanceKm, expectedRequestCount }) => {
    await renderDirections({ lat: PARIS.lat + distanceKm / 111.2 });

    expect(getRequests('/directions')).toHaveLength(expectedRequestCount);
  },
);

test('the route loads once location is allowed', async () => {
  services.location.hasPermission.mockResolvedValue(false);
  await renderDirections();
  await screen.findByText('Sumac needs your location to show the way.');
  services.location.hasPermission.mockResolvedValue(true);
  await pressControl('Try again');

  expect(await screen.findByText('4 min')).toBeOnTheScreen();
});

test('a failed route can be retried', async () => {
  server.onGet('/directions').reply(503);
  await renderDirections();
  await screen.findByText("Couldn't load the route");
  stubRoutes();
  await pressControl('Try again');

  expect(await screen.findByText('4 min')).toBeOnTheScreen();
});

test('the route loads by itself after a reconnection', async () => {
  server.onGet('/directions').networkError();
  await renderDirections();
  await setOnline(false);
  await screen.findByText(/Reconnect to get the route/);
  stubRoutes();
  await setOnline(true);

  expect(await screen.findByText('4 min')).toBeOnTheScreen();
});

test('a loaded route stays while the device moves offline', async () => {
  await renderDirections();
  await setOnline(false);
  services.location.getPosition.mockResolvedValue({ ...PARIS, lat: 48.858 });
  await returnToForeground();

  expect(screen.getByText('4 min')).toBeOnTheScreen();
});

test('a loaded route stays when the next fix fails', async () => {
  await renderDirections();
  services.location.getPosition.mockRejectedValue(new Error('the device has no fix'));
  await returnToForeground();

  expect(screen.getByText('4 min')).toBeOnTheScreen();
});

test('an unknown place is no longer available', async () => {
  server.onGet('/places/Maison-Zaatar').reply(404, { code: 'place_not_found' });
  await renderApp({ url: DIRECTIONS_URL });

  expect(await screen.findByText('This place is no longer available')).toBeOnTheScreen();
});
