import type { PlaceDetail, Route, SearchResult } from '@/lib/api/schema';

/** The server enforces these. The app needs them for its texts and to lock cached content. */
export const TIER_LIMITS = {
  free: { radiusM: 3_000, resultCount: 20, photoCount: 2, reviewCount: 2 },
  premium: { radiusM: 10_000, resultCount: 60, photoCount: 10, reviewCount: 5 },
};

/** The fair-use cap of the free tier, which the device enforces. */
export const MAX_DAILY_DETAIL_OPENS = 100;

const { free, premium } = TIER_LIMITS;

/** Reports whether Premium would have searched farther than `search` did. */
export function canWidenSearch(search: SearchResult): boolean {
  return search.radiusM < premium.radiusM;
}

export function lockSearch<Search extends SearchResult>(search: Search): Search {
  const nearbyPlaces = search.places.filter((place) => place.distanceM <= free.radiusM);
  return {
    ...search,
    places: nearbyPlaces.slice(0, free.resultCount),
    radiusM: free.radiusM,
    limit: free.resultCount,
  };
}

export function lockPlaceDetail(detail: PlaceDetail): PlaceDetail {
  const photos = detail.photos.slice(0, free.photoCount);
  const reviews = detail.reviews.slice(0, free.reviewCount);
  return {
    ...detail,
    photos,
    reviews,
    lockedPhotoCount: detail.lockedPhotoCount + detail.photos.length - photos.length,
    lockedReviewCount: detail.lockedReviewCount + detail.reviews.length - reviews.length,
  };
}

export function lockRoute(route: Route): Route {
  return { ...route, steps: [] };
}
