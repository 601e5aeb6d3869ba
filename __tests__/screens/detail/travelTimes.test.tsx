import { screen } from '@testing-library/react-native';

import { pressControl } from '../../support/app';
import { buildRoute, TOKYO } from '../../support/builders';
import { PLACE_LINK, renderDetail } from '../../support/detail';
import { getRequests, server, stubRoutes } from '../../support/server';
import { services } from '../../support/services';

const getFacts = () => screen.getByTestId('detail-facts');

test('the walking and driving times show', async () => {
  await renderDetail();
  expect(getFacts()).toHaveTextContent(/4 minwalk.*2 mindrive/);
});

test('a distant place shows no times', async () => {
  await renderDetail(TOKYO);

  expect(screen.getByText("Times shown when you're nearby")).toBeOnTheScreen();
});

test('a distant place requests no route', async () => {
  await renderDetail(TOKYO);

  expect(getRequests('/directions')).toEqual([]);
});

test('a place without any route says so, and shows no time and no upsell', async () => {
  stubRoutes({ walk: null, drive: null });
  await renderDetail();

  expect(screen.getByText('No route available')).toBeOnTheScreen();
  expect(screen.queryByText(/\d min|Premium/)).toBeNull();
});

test("a mode without a route leaves the other's time", async () => {
  stubRoutes({ walk: null, drive: buildRoute({ durationSeconds: 600 }) });
  await renderDetail();

  expect(getFacts()).toHaveTextContent(/No routewalk.*10 mindrive/);
});

test('without a location the screen says why there are no times', async () => {
  services.location.hasPermission.mockResolvedValue(false);
  await renderDetail();

  expect(screen.getByText('Travel times need your location')).toBeOnTheScreen();
});

test('one retry reloads both times when both failed', async () => {
  server.onGet('/directions').reply(503);
  await renderDetail();
  stubRoutes();

  await pressControl(/Couldn't load times/);
  await screen.findByText('4 min');
  expect(getFacts()).toHaveTextContent(/4 minwalk.*2 mindrive/);
});

test("a time that failed can be retried beside the other's", async () => {
  server
    .onGet('/directions')
    .reply(({ params }) => (params.mode === 'drive' ? [503] : [200, { route: buildRoute() }]));
  await renderDetail();
  expect(screen.getByText('4 min')).toBeOnTheScreen();
  stubRoutes();

  await pressControl(/Couldn't load the driving time/);
  expect(await screen.findByText('2 min')).toBeOnTheScreen();
});

test.each([
  ['Directions', 'walk'],
  ['2 min', 'drive'],
])('"%s" opens the directions in %s mode', async (name, expectedMode) => {
  await renderDetail();
  await pressControl(name);

  expect(screen).toHavePathnameWithParams(`${PLACE_LINK}/directions?mode=${expectedMode}`);
});
