export const LAST_WEEK = '2027-01-07T18:00:00Z';

export function buildFavorite(name, overrides = {}) {
  const placeId = name.replaceAll(' ', '-');
  return { placeId, tripLabel: null, createdAt: LAST_WEEK, updatedAt: LAST_WEEK, ...overrides };
}

export function buildFavorites(count) {
  return Array.from({ length: count }, (_, index) => buildFavorite(`Place ${index}`));
}
