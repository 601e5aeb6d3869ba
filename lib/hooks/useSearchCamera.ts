import { useState } from 'react';

import type { Coordinates } from '@/lib/api/schema';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import type { MapCamera } from '@/lib/services/map/types';
import { useExploreStore } from '@/lib/stores/exploreStore';
import { getDistanceM } from '@/lib/utils/distance';
import { getEnclosingRegion, type MapRegion } from '@/lib/utils/mapRegion';

/** What the map shows around a centre whose results have not arrived. */
const PENDING_SPAN_M = 2_000;

function getSearchRegion(center: Coordinates, search: CompletedSearch | undefined): MapRegion {
  if (search?.places.length) return getEnclosingRegion([center, ...search.places]);
  return getEnclosingRegion([center], search ? 2 * search.radiusM : PENDING_SPAN_M);
}

/**
 * Moves the camera to a newly chosen area, and then fits that area's first results and those of
 * a new radius. A change of filter never moves it, and a map that the user has panned stays put.
 */
export function useSearchCamera(center: Coordinates, search: CompletedSearch | undefined) {
  const area = useExploreStore((state) => state.area);
  const radiusM = search?.radiusM;
  const [camera, setCamera] = useState<MapCamera>(() => getSearchRegion(center, search));
  const [pannedCenter, setPannedCenter] = useState<Coordinates | null>(null);
  const [previous, setPrevious] = useState({ area, center, radiusM });
  const fitResults = () => setCamera(getSearchRegion(center, search));

  const isNewArea = area !== previous.area;
  const isNewCenter = getDistanceM(center, previous.center) > 0;
  if (isNewArea || isNewCenter || (search && radiusM !== previous.radiusM)) {
    setPrevious({ area, center, radiusM });
    if (isNewArea) setPannedCenter(null);
    if (area.kind !== 'map' && (isNewArea || !pannedCenter)) fitResults();
  }

  return { camera, setCamera, fitResults, pannedCenter, setPannedCenter };
}
