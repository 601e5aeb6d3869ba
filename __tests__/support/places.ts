import { buildPlace } from './builders';
import { server } from './server';

export function buildPlaceDetail(overrides = {}) {
  const { distanceM, ...place } = buildPlace(overrides);
  return {
    photos: [],
    lockedPhotoCount: 0,
    reviews: [],
    lockedReviewCount: 0,
    weeklyHours: [],
    attributions: [],
    ...place,
  };
}

export function stubPlaceDetail(overrides = {}) {
  const detail = buildPlaceDetail(overrides);
  server.onGet(`/places/${detail.placeId}`).reply(200, detail);
}
