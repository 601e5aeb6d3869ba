import { useQuery } from '@tanstack/react-query';

import type { Place, PlaceDetail } from '@/lib/api/schema';
import { findCachedPlace, getPlaceQuery } from '@/lib/queries/placeQuery';

import { useIsOnline } from './useIsOnline';

export interface PlaceDetailState {
  /** The state of `detail`. */
  status: 'loading' | 'ready' | 'offline' | 'error' | 'notFound';
  /** `detail`, or a cached card while that is missing. Undefined when the place is not found. */
  place: Place | undefined;
  detail: PlaceDetail | undefined;
  retry: () => void;
}

export function usePlaceDetail(placeId: string): PlaceDetailState {
  const isOnline = useIsOnline();
  const { data, isError, refetch } = useQuery(getPlaceQuery(placeId));

  function getStatus(): PlaceDetailState['status'] {
    if (data === null) return 'notFound';
    if (data) return 'ready';
    if (!isOnline) return 'offline';
    return isError ? 'error' : 'loading';
  }

  const detail = data ?? undefined;
  return {
    status: getStatus(),
    place: data === undefined ? findCachedPlace(placeId) : detail,
    detail,
    retry: () => void refetch(),
  };
}
