import type { Coordinates, Units } from '@/lib/api/schema';

export const EARTH_RADIUS_M = 6_371_008.8;
const METERS_PER_MILE = 1_609.344;
const METERS_PER_FOOT = 0.3048;
/** Regions whose road signs give distances in miles. */
const MILE_REGION_CODES = ['US', 'GB', 'LR', 'MM'];

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
const roundToTens = (value: number) => Math.max(10, Math.round(value / 10) * 10);
const roundLargeUnit = (value: number) =>
  value < 100 ? Math.round(value * 10) / 10 : Math.round(value);

export function getRegionUnits(regionCode: string | null): Units {
  return regionCode && MILE_REGION_CODES.includes(regionCode) ? 'mi' : 'km';
}

/** Returns the great-circle distance between two points. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Converts `distanceM` to the unit and the precision that suit its size. */
export function convertDistance(
  distanceM: number,
  units: Units,
): { value: number; unit: Units | 'm' | 'ft' } {
  if (units === 'mi') {
    const feet = roundToTens(distanceM / METERS_PER_FOOT);
    if (feet < 1_000) return { value: feet, unit: 'ft' };
    return { value: roundLargeUnit(distanceM / METERS_PER_MILE), unit: 'mi' };
  }
  const meters = roundToTens(distanceM);
  if (meters < 1_000) return { value: meters, unit: 'm' };
  return { value: roundLargeUnit(distanceM / 1_000), unit: 'km' };
}
