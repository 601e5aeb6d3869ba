import { resolveServerUrl } from '@/lib/api/client';
import type { SavedPlace } from '@/lib/stores/savedPlacesStore';

import { getPlacePath } from './navigation';
import type { NamedTrip } from './trips';

export function getPlaceUrl(placeId: string): string {
  return resolveServerUrl(getPlacePath(placeId));
}

/**
 * Lists the name, address and link of each place of `trip` that is not retired. Diet tags are
 * omitted, because they can reveal the sender's religion or health.
 */
export function formatTripText(trip: NamedTrip, savedPlaces: Record<string, SavedPlace>): string {
  const paragraphs = trip.favorites
    .filter(({ placeId }) => !savedPlaces[placeId]?.isRetired)
    .map(({ placeId }) => {
      const place = savedPlaces[placeId]?.place;
      return [place?.name, place?.address, getPlaceUrl(placeId)].filter(Boolean).join('\n');
    });
  return [trip.label, ...paragraphs].join('\n\n');
}
