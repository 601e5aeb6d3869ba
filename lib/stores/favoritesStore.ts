import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Favorite, FavoriteList } from '@/lib/api/schema';
import {
  type FavoriteVersion,
  isFavorite,
  mergeVersions,
  type VersionsByPlaceId,
} from '@/lib/utils/favoriteVersions';
import { getNextTimestamp } from '@/lib/utils/timestamps';

import { createPersistedStore } from './createPersistedStore';
import { enqueueChange, enqueueEdits, getActivePayloads } from './queueStore';

/** The server's last list with the queued changes applied. */
export const useFavoritesStore = createPersistedStore<{ versions: VersionsByPlaceId }>(
  { name: 'sumac.favorites', version: 1 },
  { versions: {} },
);

const getVersions = () => useFavoritesStore.getState().versions;
const getQueueKey = (placeId: string) => `favorite:${placeId}`;
const getEditTimestamp = (placeId: string) =>
  getNextTimestamp(Date.now(), getVersions()[placeId]?.updatedAt);

export function useFavorites(): Favorite[] {
  const versions = useFavoritesStore((state) => state.versions);
  return useMemo(() => Object.values(versions).filter(isFavorite), [versions]);
}

export function useIsFavorite(placeId: string): boolean {
  return useFavoritesStore((state) => isFavorite(state.versions[placeId]));
}

export function findFavorite(placeId: string): Favorite | undefined {
  const version = getVersions()[placeId];
  return isFavorite(version) ? version : undefined;
}

export function countFavorites(): number {
  return Object.values(getVersions()).filter(isFavorite).length;
}

export function applyQueuedFavorites(base: FavoriteVersion[] = Object.values(getVersions())): void {
  const merged = mergeVersions([
    ...base,
    ...getActivePayloads('favorite'),
    ...getActivePayloads('favoriteRemoval'),
  ]);
  // An unchanged list causes no write and no render.
  const versions = replaceEqualDeep(getVersions(), merged);
  if (versions !== getVersions()) useFavoritesStore.setState({ versions });
}

export function receiveFavorites({ favorites, tombstones }: FavoriteList): void {
  applyQueuedFavorites([...favorites, ...tombstones]);
}

export function addFavorite(placeId: string): void {
  const updatedAt = getEditTimestamp(placeId);
  const payload = { placeId, tripLabel: null, createdAt: updatedAt, updatedAt };
  enqueueChange({ kind: 'favorite', key: getQueueKey(placeId), payload });
  applyQueuedFavorites();
}

function updateFavorites(favorites: Favorite[]): void {
  enqueueEdits(
    favorites.map((favorite) => ({
      kind: 'favorite',
      key: getQueueKey(favorite.placeId),
      payload: { ...favorite, updatedAt: getEditTimestamp(favorite.placeId) },
    })),
  );
  applyQueuedFavorites();
}

/** Stores a new version of `favorite`, which also restores one that was removed. */
export function updateFavorite(favorite: Favorite): void {
  updateFavorites([favorite]);
}

/** Moves those of `placeIds` that are favorites to the trip `tripLabel`, as one batch. */
export function setTripLabel(placeIds: string[], tripLabel: string | null): void {
  const favorites = placeIds.flatMap((placeId) => findFavorite(placeId) ?? []);
  updateFavorites(favorites.map((favorite) => ({ ...favorite, tripLabel })));
}

export function removeFavorite(placeId: string): void {
  const payload = { placeId, updatedAt: getEditTimestamp(placeId) };
  enqueueEdits([{ kind: 'favoriteRemoval', key: getQueueKey(placeId), payload }]);
  applyQueuedFavorites();
}
