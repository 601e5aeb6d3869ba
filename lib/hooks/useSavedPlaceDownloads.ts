import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getMissingPlacesQuery } from '@/lib/queries/savedPlaceQueries';
import { useFavorites } from '@/lib/stores/favoritesStore';
import { useSavedPlacesStore } from '@/lib/stores/savedPlacesStore';

/** Downloads the cards of favorites that came from another device, so that they show offline. */
export function useSavedPlaceDownloads(): void {
  const favorites = useFavorites();
  const savedPlaces = useSavedPlacesStore();
  const missingIds = useMemo(
    () => favorites.map(({ placeId }) => placeId).filter((placeId) => !savedPlaces[placeId]),
    [favorites, savedPlaces],
  );

  useQuery(getMissingPlacesQuery(missingIds));
}
