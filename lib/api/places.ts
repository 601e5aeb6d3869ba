import { apiClient } from './client';
import { getErrorCode } from './errors';
import type { PlaceDetail } from './schema';

/** The contract's `PlaceId`. A link can hold any text, which must not change the request's path. */
const PLACE_ID_PATTERN = /^[\w-]{1,1024}$/;

/** Returns null when `placeId` is malformed, unknown or retired. */
export async function getPlace(placeId: string, signal: AbortSignal): Promise<PlaceDetail | null> {
  if (!PLACE_ID_PATTERN.test(placeId)) return null;
  try {
    const response = await apiClient.get<PlaceDetail>(`/places/${placeId}`, { signal });
    return response.data;
  } catch (error) {
    if (getErrorCode(error) === 'place_not_found') return null;
    throw error;
  }
}
