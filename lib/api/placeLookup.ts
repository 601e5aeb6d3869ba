import { apiClient } from './client';
import type { PlaceLookup } from './schema';

export const MAX_LOOKUP_SIZE = 100;
/** The server refreshes this many stale places in one lookup, and returns the rest as cached. */
export const MAX_LOOKUP_REFRESH_COUNT = 10;

export async function lookUpPlaces(placeIds: string[]): Promise<PlaceLookup> {
  const response = await apiClient.post<PlaceLookup>('/places/lookup', { placeIds });
  return response.data;
}
