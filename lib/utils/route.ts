import { decode } from '@mapbox/polyline';
import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';

import type { Coordinates, Route } from '@/lib/api/schema';

export function decodeRoutePath({ polyline }: Route): Coordinates[] {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** Rounds a travel time to the nearest minute, and never to less than one. */
export function getTravelMinutes(durationSeconds: number): number {
  return Math.max(1, Math.round(durationSeconds / secondsInMinute));
}

/** Returns the end of `route` for a departure at `now`. Both are in epoch milliseconds. */
export function getArrivalInstant({ durationSeconds }: Route, now: number): number {
  return now + getTravelMinutes(durationSeconds) * millisecondsInMinute;
}
