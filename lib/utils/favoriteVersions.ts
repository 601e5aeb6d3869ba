import type { Favorite, FavoriteTombstone } from '@/lib/api/schema';

import { compareTimestamps } from './timestamps';

/** The most favorites that the server stores for one account. */
export const MAX_FAVORITE_COUNT = 2_000;

export type FavoriteVersion = Favorite | FavoriteTombstone;
export type VersionsByPlaceId = Record<string, FavoriteVersion>;

export function isFavorite(version: FavoriteVersion | undefined): version is Favorite {
  return version !== undefined && 'createdAt' in version;
}

function supersedesVersion(candidate: FavoriteVersion, current: FavoriteVersion): boolean {
  const difference = compareTimestamps(candidate.updatedAt, current.updatedAt);
  return difference > 0 || (difference === 0 && !isFavorite(candidate));
}

/**
 * Keeps the latest version of each place. A tombstone wins a tie. Between two favorites that tie,
 * the first stays until the server has decided.
 */
export function mergeVersions(versions: FavoriteVersion[]): VersionsByPlaceId {
  const latestVersions = new Map<string, FavoriteVersion>();
  for (const version of versions) {
    const current = latestVersions.get(version.placeId);
    if (!current || supersedesVersion(version, current)) {
      latestVersions.set(version.placeId, version);
    }
  }
  return Object.fromEntries(latestVersions);
}

/** Returns the `changes` for which an account that holds `storedFavorites` has no capacity. */
export function findExcessFavorites(changes: Favorite[], storedFavorites: Favorite[]): Favorite[] {
  const storedIds = new Set(storedFavorites.map(({ placeId }) => placeId));
  const additions = changes.filter(({ placeId }) => !storedIds.has(placeId));
  return additions.slice(Math.max(0, MAX_FAVORITE_COUNT - storedIds.size));
}
