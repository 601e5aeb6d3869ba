import { useMemo, useState } from 'react';

import { findFavorite, useFavorites } from '@/lib/stores/favoritesStore';
import { findTrip, groupByTrip, isNamedTrip, type NamedTrip } from '@/lib/utils/trips';

export function useTrips(): NamedTrip[] {
  const favorites = useFavorites();
  return useMemo(() => groupByTrip(favorites).filter(isNamedTrip), [favorites]);
}

/**
 * Returns the trip that holds `placeId`, or that held it last. A trip has no id of its own, and
 * unlike its label, one of its places still identifies it after a rename.
 */
export function useTrip(placeId: string): NamedTrip | undefined {
  const trips = useTrips();
  const currentLabel = findFavorite(placeId)?.tripLabel;
  const [label, setLabel] = useState(currentLabel);
  if (currentLabel && currentLabel !== label) setLabel(currentLabel);
  return label ? findTrip(trips, label) : undefined;
}
