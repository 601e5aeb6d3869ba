import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, getPlaceNames, pressControl, renderApp } from '../support/app';
import { buildPlace, buildTag, PARIS } from '../support/builders';
import { findDetailHeading, PLACE_ENDPOINT } from '../support/detail';
import { getRequests, server, stallRequests, stubSearch } from '../support/server';
import { services, setOnline } from '../support/services';
import { signInFromSheet, submitVisit, VOTES_ENDPOINT } from '../support/visit';

const FIND_ENDPOINT = '/places/find';

function stubNameSearch(overrides = {}) {
  server.onGet(FIND_ENDPOINT).reply(200, { places: [buildPlace()], isStale: false, ...overrides });
}

async function renderFind(preferences = {}) {
  await renderApp(preferences);
  await pressControl('Find a restaurant by name');
}

async function typeName(...texts) {
  texts.forEach((text) => fireEvent.changeText(screen.getByLabelText('Restaurant name'), text));
  await advanceTime(300);
  await advanceTime(100);
}

beforeEach(() => {
  stubSearch({ places: [] });
  stubNameSearch();
});

test("typing sends one request, with the cleaned text and Explore's centre", async () => {
  await renderFind();
  await typeName('m', 'mai', '  maison   zaatar ');

  expect(getRequests(FIND_ENDPOINT).map(({ params }) => params)).toEqual([
    { query: 'maison zaatar', centerLat: PARIS.lat, centerLng: PARIS.lng },
  ]);
});

test("a result names the user's disputed and unconfirmed diets", async () => {
  const dietTags = [buildTag('halal', { state: 'disputed', isMatch: false }), buildTag('vegan')];
  stubNameSearch({ places: [buildPlace({ dietTags })] });
  await renderFind({ diets: ['halal', 'kosher', 'vegan'] });
  await typeName('zaatar');

  expect(screen.getByText('Disputed: Halal')).toBeOnTheScreen();
  expect(screen.getByText('Not confirmed: Kosher')).toBeOnTheScreen();
  expect(screen.queryByText(/A match for/)).toBeNull();
});

test("a result that fits all the user's diets says so", async () => {
  await renderFind({ diets: ['vegan'] });
  await typeName('zaatar');

  expect(screen.getByText('A match for: Vegan')).toBeOnTheScreen();
});

test('a result opens before its detail has loaded', async () => {
  stallRequests(PLACE_ENDPOINT);
  await renderFind();
  await typeName('zaatar');
  await pressControl(/Maison Zaatar/);

  expect(await findDetailHeading()).toBeOnTheScreen();
});

test("results never join Explore's matches, offline included", async () => {
  await renderFind();
  await typeName('zaatar');
  await pressControl('Back');
  await setOnline(false);

  expect(getPlaceNames()).toEqual([]);
});

test("a result that the user tags joins Explore's matches", async () => {
  await renderFind({ diets: ['kosher'] });
  await typeName('zaatar');
  await pressControl(/Maison Zaatar/);
  await pressControl('I ate here');
  await submitVisit('Confirm Kosher');
  const dietTags = [buildTag('kosher')];
  server.onPost(VOTES_ENDPOINT).reply(() => {
    stubSearch({ places: [buildPlace({ dietTags })] });
    return [200, { dietTags }];
  });
  await signInFromSheet();
  await pressControl('Back');
  await pressControl('Back');

  expect(getPlaceNames()).toEqual(['Maison Zaatar']);
});

test.each([
  ['No restaurant found', () => stubNameSearch({ places: [] })],
  ['Results may be out of date', () => stubNameSearch({ isStale: true })],
  ['Reconnect to find a restaurant by name.', () => setOnline(false)],
])('the screen can say "%s"', async (expectedText, arrangeState) => {
  await renderFind();
  await arrangeState();
  await typeName('zaatar');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  server.onGet(FIND_ENDPOINT).reply(503);
  await renderFind();
  await typeName('zaatar');
  stubNameSearch();
  await pressControl('Try again');

  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
});

test('without a location, a city can be chosen on the spot', async () => {
  services.location.hasPermission.mockResolvedValue(false);
  await renderFind();
  await typeName('zaatar');
  await pressControl('Tokyo');

  expect(await screen.findByText('Maison Zaatar')).toBeOnTheScreen();
});
