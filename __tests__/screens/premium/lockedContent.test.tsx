import { screen } from '@testing-library/react-native';

import { renderSignedIn, signOut } from '../../support/account';
import {
  advanceTime,
  getPlaceNames,
  navigateTo,
  pressControl,
  renderApp,
  restartApp,
} from '../../support/app';
import { EXPIRES_AT, GRACE_ENDS_AT } from '../../support/billingServer';
import { buildPlace, createDeferred } from '../../support/builders';
import { PLACE_LINK, renderDetail } from '../../support/detail';
import { DIRECTIONS_URL, PREMIUM_ROUTE, renderDirections } from '../../support/directions';
import { advanceFrame, isInCameraRegion, renderMap, showMap } from '../../support/map';
import { buildPhotos, buildReview, stubPlaceDetail } from '../../support/places';
import { buildPlaces, expireSession, pressSubscribe, renderPremium } from '../../support/premium';
import { server, stallRequests, stubRoutes, stubSearch } from '../../support/server';
import { services, setOnline } from '../../support/services';

const PREMIUM_SEARCH = { radiusM: 10_000, limit: 60 };

const renderLockedPhotos = () => renderDetail({ photos: buildPhotos(2), lockedPhotoCount: 6 });

async function renderLockedViewerPage() {
  await renderLockedPhotos();
  for (const name of ['View photos', 'Next photo', 'Next photo']) await pressControl(name);
}

function renderList(placeCount) {
  stubSearch({ places: buildPlaces(placeCount) });
  return renderApp();
}

async function subscribeFrom(controlName) {
  await pressControl(controlName);
  await pressSubscribe();
  await pressControl('Continue');
}

test.each([
  ["the carousel's count", '6 more photos with Premium', renderLockedPhotos],
  ["the viewer's last page", 'Unlock photos', renderLockedViewerPage],
  ['the locked reviews', /3 more reviews/, () => renderDetail({ lockedReviewCount: 3 })],
  ['the locked steps', /4 steps to Maison Zaatar/, renderDirections],
  ["the steps' button", 'Unlock directions', renderDirections],
  ['an empty list', 'Search 10 km with Premium', () => renderList(0)],
  ['an empty map', 'Search 10 km with Premium', () => renderMap([])],
  ['the end of a full list', /Those are the nearest 20/, () => renderList(20)],
  ['Profile', /Upgrade to Premium/, () => renderApp({ url: '/profile' })],
])('the Paywall opens from %s', async (_, controlName, renderScreen) => {
  await renderScreen();
  await pressControl(controlName);

  expect(screen).toHavePathname('/paywall');
});

test.each([
  ['a free list below its limit', { places: buildPlaces(19) }],
  ['a full Premium list', { ...PREMIUM_SEARCH, places: buildPlaces(60) }],
  ['an empty Premium list', { ...PREMIUM_SEARCH, places: [] }],
])('%s offers no upgrade', async (_, search) => {
  stubSearch(search);
  await renderApp();
  await screen.findByText(/within \d+ km/);

  expect(screen.queryByText(/Premium/)).toBeNull();
});

test('a purchase returns to Directions with the steps unlocked', async () => {
  stubPlaceDetail();
  await renderSignedIn({ url: DIRECTIONS_URL });
  await screen.findByText('Unlock directions');
  stubRoutes({ walk: PREMIUM_ROUTE });
  await subscribeFrom('Unlock directions');

  expect(await screen.findByText('Head along Rue Vieille')).toBeOnTheScreen();
});

test('a purchase from an empty map brings the farther places into view', async () => {
  const distantPlace = buildPlace({ lat: 48.93, distanceM: 8_200 });
  stubSearch({ places: [] });
  await renderSignedIn();
  await showMap();
  stubSearch({ ...PREMIUM_SEARCH, places: [distantPlace] });
  await subscribeFrom('Search 10 km with Premium');

  await advanceFrame();
  expect(isInCameraRegion(distantPlace)).toBe(true);
});

describe('cached Premium content', () => {
  beforeEach(() => {
    const reviews = ['A', 'B', 'C', 'D', 'E'].map((authorName) => buildReview({ authorName }));
    stubPlaceDetail({ photos: buildPhotos(8), reviews });
    stubRoutes({ walk: PREMIUM_ROUTE });
    stubSearch({ ...PREMIUM_SEARCH, places: buildPlaces(60) });
  });

  test.each([
    ['results', '/', /^60 places within 10 km/, /^20 places within 3 km/],
    ['photos', PLACE_LINK, '1 / 8', '6 more'],
    ['reviews', PLACE_LINK, 'E', '3 more reviews with Premium'],
    ['steps', DIRECTIONS_URL, 'Head along Rue Vieille', 'Unlock directions'],
  ])('signing out offline locks the %s', async (_, url, premiumText, lockedText) => {
    await renderPremium(url);
    await screen.findByText(premiumText);
    await setOnline(false);
    await signOut();

    await navigateTo(url);
    expect(screen.getByText(lockedText)).toBeOnTheScreen();
    expect(screen.queryByText(premiumText)).toBeNull();
  });

  test('signing out locks results that arrived before the entitlement', async () => {
    stallRequests('/me/entitlement');
    await renderPremium('/');
    await screen.findByText(/^60 places within 10 km/);
    await setOnline(false);
    await signOut();

    await navigateTo('/');
    expect(screen.getByText(/^20 places within 3 km/)).toBeOnTheScreen();
  });

  test('a Premium response that arrives after the session ended is discarded', async () => {
    const response = createDeferred();
    server.onGet('/directions').reply(() => response.promise);
    await renderPremium(DIRECTIONS_URL);
    await screen.findByText('Walk');
    stubRoutes();
    await expireSession();

    response.resolve([200, { route: PREMIUM_ROUTE }]);
    await advanceTime(100);
    expect(screen.getByText('Unlock directions')).toBeOnTheScreen();
  });
});

test('a stored Premium search shrinks to the free radius when the grace period ends', async () => {
  jest.setSystemTime(EXPIRES_AT - 3_600_000);
  stubSearch({ radiusM: 10_000, limit: 60, places: buildPlaces(10, 1_000) });
  await renderPremium('/');
  await screen.findByText('Place 1');
  await setOnline(false);
  services.location.hasPermission.mockResolvedValue(false);
  await restartApp('/', GRACE_ENDS_AT - 1);
  expect(getPlaceNames()).toHaveLength(10);

  await advanceTime(1);
  expect(getPlaceNames()).toEqual(['Place 1', 'Place 2', 'Place 3']);
});
