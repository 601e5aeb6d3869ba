import { useQuery } from '@tanstack/react-query';

import type { Place, Route, TravelMode } from '@/lib/api/schema';
import { getRouteQuery } from '@/lib/queries/routeQuery';
import { type LocationFailure, useLocationStore } from '@/lib/stores/locationStore';
import { getDistanceM } from '@/lib/utils/distance';

import { useIsOnline } from './useIsOnline';

const MAX_ROUTE_DISTANCE_M = 50_000;

export type RouteState =
  | { status: 'loading' | 'offline' | 'noRoute'; route?: undefined }
  | { status: 'error'; retry: () => void; route?: undefined }
  | { status: 'noLocation'; failure: LocationFailure; route?: undefined }
  | { status: 'tooFar'; distanceM: number; route?: undefined }
  | { status: 'ready'; route: Route };

/** Loads the route from the device to `place`. It makes no request beyond 50 km. */
export function useRoute(place: Place, mode: TravelMode): RouteState {
  const isOnline = useIsOnline();
  const { position, failure } = useLocationStore();
  const distanceM = position ? getDistanceM(position, place) : 0;
  const isTooFar = distanceM > MAX_ROUTE_DISTANCE_M;
  const { data, isError, refetch } = useQuery(
    getRouteQuery(place.placeId, isTooFar ? null : position, mode),
  );

  if (failure) return { status: 'noLocation', failure };
  if (isTooFar) return { status: 'tooFar', distanceM };
  if (data) return { status: 'ready', route: data };
  if (data === null) return { status: 'noRoute' };
  if (!isOnline) return { status: 'offline' };
  if (isError) return { status: 'error', retry: () => void refetch() };
  return { status: 'loading' };
}
