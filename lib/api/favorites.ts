import { apiClient } from './client';
import type { Favorite, FavoriteList, FavoriteTombstone } from './schema';

const PATH = '/me/favorites';

export async function listFavorites(signal: AbortSignal): Promise<FavoriteList> {
  const response = await apiClient.get<FavoriteList>(PATH, { signal });
  return response.data;
}

export async function putFavorites(
  favorites: Favorite[],
  signal: AbortSignal,
): Promise<FavoriteList> {
  const response = await apiClient.put<FavoriteList>(PATH, { favorites }, { signal });
  return response.data;
}

export async function deleteFavorite(
  tombstone: FavoriteTombstone,
  signal: AbortSignal,
): Promise<FavoriteList> {
  const response = await apiClient.delete<FavoriteList>(PATH, { params: tombstone, signal });
  return response.data;
}
