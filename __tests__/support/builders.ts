import { encode } from '@mapbox/polyline';

export const PARIS = { lat: 48.8566, lng: 2.3522 };
export const TOKYO = { lat: 35.6812, lng: 139.7671 };

/** The time at which every screen test starts: a Thursday, 19:00 in Paris. */
export const NOW = '2027-01-14T18:00:00Z';

export const PLANS = [
  { id: 'monthly', period: 'month', priceMicros: 2_990_000, displayPrice: '$2.99' },
  { id: 'yearly', period: 'year', priceMicros: 19_990_000, displayPrice: '$19.99' },
];

export function buildTag(diet, overrides = {}) {
  return {
    diet,
    providerSignal: true,
    confirmCount: 0,
    rejectCount: 0,
    state: 'unverified',
    isMatch: true,
    isMixed: false,
    isDedicated: false,
    lastConfirmedAt: null,
    ...overrides,
  };
}

export function buildPlace({ name = 'Maison Zaatar', ...overrides } = {}) {
  return {
    placeId: name.replaceAll(' ', '-'),
    name,
    lat: 48.858,
    lng: 2.354,
    distanceM: 240,
    address: '18 Rue des Tilleuls, Paris',
    locality: 'Paris',
    countryCode: 'FR',
    cuisine: 'lebanese',
    businessStatus: 'operational',
    rating: 4.7,
    ratingCount: 812,
    dinerRating: null,
    dinerRatingCount: 0,
    photoUrl: null,
    dietTags: [buildTag('vegan')],
    openIntervals: [{ start: '2027-01-14T11:00:00+01:00', end: '2027-01-14T22:30:00+01:00' }],
    isAlwaysOpen: false,
    hoursValidUntil: '2027-01-21T00:00:00+01:00',
    utcOffsetMinutes: 60,
    ...overrides,
  };
}

export function buildSearchResult(overrides = {}) {
  return {
    places: [buildPlace()],
    radiusM: 3000,
    limit: 20,
    isStale: false,
    isPartial: false,
    nearestMatch: null,
    ...overrides,
  };
}

/** Builds a free user's route from `PARIS` to the place of `buildPlace`. */
export function buildRoute(overrides = {}) {
  return {
    durationSeconds: 240,
    distanceM: 310,
    polyline: encode([
      [PARIS.lat, PARIS.lng],
      [48.858, PARIS.lng],
      [48.858, 2.354],
    ]),
    stepCount: 4,
    steps: [],
    warnings: [],
    ...overrides,
  };
}

/** Returns a promise with its `resolve` function, for an answer that the test delivers later. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
