import type { Coordinates } from '@/lib/api/schema';

import { EARTH_RADIUS_M, getDistanceM, toRadians } from './distance';

export interface MapRegion {
  center: Coordinates;
  /** Height and width in degrees. */
  span: Coordinates;
}

export const METERS_PER_DEGREE = EARTH_RADIUS_M * toRadians(1);
/** Leaves room for the pins at a region's edges. */
const MARGIN_FACTOR = 1.3;
/** A few streets, so that a single point has some context. */
const DEFAULT_MIN_SPAN_M = 250;
/** Pins that are closer together can overlap at the highest zoom. */
const SAME_SITE_DISTANCE_M = 40;

/** Returns the equivalent of `lng` from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360);
}

function getRange(values: number[]): { middle: number; size: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, size: max - min };
}

/** Returns a region that holds one or more `points`, across the antimeridian if that is shorter. */
export function getEnclosingRegion(
  points: Coordinates[],
  minSpanM = DEFAULT_MIN_SPAN_M,
): MapRegion {
  const referenceLng = points[0]?.lng ?? 0;
  const lat = getRange(points.map((point) => point.lat));
  const lngOffset = getRange(points.map((point) => wrapLongitude(point.lng - referenceLng)));
  const minLatSpan = minSpanM / METERS_PER_DEGREE;
  const minLngSpan = minLatSpan / Math.cos(toRadians(lat.middle));

  return {
    center: { lat: lat.middle, lng: wrapLongitude(referenceLng + lngOffset.middle) },
    span: {
      lat: Math.max(lat.size, minLatSpan) * MARGIN_FACTOR,
      lng: Math.max(lngOffset.size, minLngSpan) * MARGIN_FACTOR,
    },
  };
}

/** Returns the region in which a cluster of `points` splits, or null if no zoom separates them. */
export function getClusterRegion(points: Coordinates[]): MapRegion | null {
  const isSameSite = points.every((first) =>
    points.every((second) => getDistanceM(first, second) < SAME_SITE_DISTANCE_M),
  );
  return isSameSite ? null : getEnclosingRegion(points, SAME_SITE_DISTANCE_M);
}
