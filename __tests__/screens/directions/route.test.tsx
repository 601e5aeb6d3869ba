import { screen, within } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';

import { Icon } from '@/lib/components/ui/Icon';

import { advanceTime, pressControl, renderApp } from '../../support/app';
import { buildPlace, buildRoute, PARIS } from '../../support/builders';
import { DIRECTIONS_URL, PREMIUM_ROUTE, renderDirections } from '../../support/directions';
import { isInCameraRegion } from '../../support/map';
import { stubPlaceDetail } from '../../support/places';
import { getLastParams, getRequests, stubRoutes } from '../../support/server';
import { services } from '../../support/services';

function buildHours(opensAt, closesAt) {
  const [start, end] = [opensAt, closesAt].map((time) => `2027-01-14T${time}:00+01:00`);
  return { openIntervals: [{ start, end }] };
}

test('the route line follows the polyline', async () => {
  await renderDirections();

  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual([
    { latitude: 48.8566, longitude: 2.3522 },
    { latitude: 48.858, longitude: 2.3522 },
    { latitude: 48.858, longitude: 2.354 },
  ]);
});

test('both ends of the route are in view', async () => {
  const place = buildPlace({ lat: 48.87 });
  await renderDirections(place);

  expect([PARIS, place].every(isInCameraRegion)).toBe(true);
});

test('Drive shows the driving time', async () => {
  await renderDirections();
  await pressControl('Drive · 2 min', 'radio');

  expect(screen.getByText('2 min')).toBeOnTheScreen();
});

test('the mode parameter selects the travel mode', async () => {
  await renderDirections({}, { url: `${DIRECTIONS_URL}?mode=drive` });

  expect(screen.getByRole('radio', { name: 'Drive · 2 min' })).toBeChecked();
});

describe('opened from Restaurant Detail', () => {
  beforeEach(async () => {
    stubPlaceDetail();
    await renderApp({ url: '/p/Maison-Zaatar' });
    await screen.findByText('4 min');
  });

  test('the routes come from the cache', async () => {
    await pressControl('Directions');

    expect(screen.getByText('310 m · arrive 19:04')).toBeOnTheScreen();
    expect(getRequests('/directions')).toHaveLength(2);
  });

  test('the route starts from where the device has moved to', async () => {
    services.location.getPosition.mockResolvedValue({ ...PARIS, lat: 48.86 });
    await pressControl('Directions');

    expect(getLastParams('/directions').originLat).toBe(48.86);
  });
});

describe('arrival', () => {
  test('the time follows the clock', async () => {
    await renderDirections();
    await advanceTime(60_000);

    expect(screen.getByText('310 m · arrive 19:05')).toBeOnTheScreen();
  });

  test("the time is the place's local time across a zone border", async () => {
    await renderDirections({ utcOffsetMinutes: 0 });

    expect(screen.getByText('310 m · arrive 18:04 local time')).toBeOnTheScreen();
  });

  test.each([
    ['Open when you arrive', buildHours('19:03', '23:00')],
    ['Closes at 19:30, 26 min after you arrive', buildHours('11:00', '19:30')],
    ['Closed when you arrive', buildHours('11:00', '19:04')],
    ['Closed when you arrive · opens 20:00', buildHours('20:00', '23:00')],
    ['Hours unknown', { hoursValidUntil: null }],
    ['Permanently closed', { businessStatus: 'closed_permanently' }],
  ])('the status at 19:04 reads "%s"', async (expectedText, hours) => {
    await renderDirections(hours);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('steps', () => {
  test('a count without steps shows the locked card', async () => {
    await renderDirections();

    expect(screen.getByText('4 steps to Maison Zaatar')).toBeOnTheScreen();
  });

  test('each step has its instruction and distance, and the place comes last', async () => {
    stubRoutes({ walk: PREMIUM_ROUTE });
    await renderDirections();

    const [, turn, destination] = screen.getAllByTestId('route-step');
    expect(turn).toHaveTextContent(/Turn right onto Rue des Tilleuls150 m/);
    expect(destination).toHaveTextContent(/Maison Zaatar18 Rue des Tilleuls/);
  });

  test('each step has the icon of its manoeuvre', async () => {
    stubRoutes({ walk: PREMIUM_ROUTE });
    await renderDirections();

    const iconNames = screen
      .getAllByTestId('route-step')
      .map((step) => within(step).UNSAFE_getByType(Icon).props.name);
    expect(iconNames).toEqual(['navigation-variant', 'arrow-right-top', 'map-marker']);
  });

  test('a step without an instruction refers to the map', async () => {
    const steps = [{ instruction: '', maneuver: '', distanceM: 40 }];
    stubRoutes({ walk: buildRoute({ steps }) });
    await renderDirections();

    expect(screen.getByText('Follow the route on the map')).toBeOnTheScreen();
  });

  test("expanding the panel keeps Google's logo above it", async () => {
    stubRoutes({ walk: PREMIUM_ROUTE });
    await renderDirections();
    const collapsedPadding = screen.getByTestId('map').props.mapPadding.bottom;
    await pressControl('Show more steps');

    expect(screen.getByTestId('map').props.mapPadding.bottom).toBeGreaterThan(collapsedPadding);
  });
});

describe('warnings', () => {
  test("Google's warnings are shown", async () => {
    stubRoutes({ drive: buildRoute({ warnings: ['This route has tolls.'] }) });
    await renderDirections();
    await pressControl(/Drive/, 'radio');

    expect(screen.getByText('This route has tolls.')).toBeOnTheScreen();
  });

  test('a walking route warns when Google sends no warning', async () => {
    await renderDirections();

    expect(screen.getByText(/may be missing sidewalks/)).toBeOnTheScreen();
  });

  test('a driving route has no walking warning', async () => {
    await renderDirections();
    await pressControl(/Drive/, 'radio');

    expect(screen.queryByText(/sidewalks/)).toBeNull();
  });
});
