// Web Mercator, as on Google's map. World coordinates are in degrees of longitude on both axes.
import type { Coordinates } from '@/lib/api/schema';
import type { MapCamera, MapViewProps } from '@/lib/services/map/types';
import { toRadians } from '@/lib/utils/distance';
import { METERS_PER_DEGREE, wrapLongitude } from '@/lib/utils/mapRegion';

export interface Point {
  x: number;
  y: number;
}

/** The world point at the middle of the map, and the pixels per world unit. */
export interface Viewport extends Point {
  scale: number;
}

export interface Frame extends Pick<MapViewProps, 'padding'> {
  width: number;
  height: number;
}

const MIN_SCALE = 8;
const MAX_SCALE = 1_500_000;
const DEFAULT_SCALE = 50_000;

const clampScale = (scale: number) => Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));

function toWorldPoint({ lat, lng }: Coordinates): Point {
  return { x: lng, y: -Math.asinh(Math.tan(toRadians(lat))) / toRadians(1) };
}

export function getViewportCenter({ x, y }: Viewport): Coordinates {
  return { lat: Math.atan(Math.sinh(toRadians(-y))) / toRadians(1), lng: wrapLongitude(x) };
}

/** Returns the offset of `coordinates` from the middle of the map, in pixels. */
export function projectPoint(coordinates: Coordinates, viewport: Viewport): Point {
  const { x, y } = toWorldPoint(coordinates);
  return {
    x: wrapLongitude(x - viewport.x) * viewport.scale,
    y: (y - viewport.y) * viewport.scale,
  };
}

export function getPixelsPerMeter(lat: number, { scale }: Viewport): number {
  return scale / METERS_PER_DEGREE / Math.cos(toRadians(lat));
}

export function fitCamera(
  { center, span }: MapCamera,
  { width, height, padding }: Frame,
  currentScale = DEFAULT_SCALE,
): Viewport {
  const freeHeight = height - padding.top - padding.bottom;
  const scale = clampScale(
    span
      ? Math.min(width / span.lng, (freeHeight / span.lat) * Math.cos(toRadians(center.lat)))
      : currentScale,
  );
  const { x, y } = toWorldPoint(center);
  return { x, y: y + (padding.bottom - padding.top) / 2 / scale, scale };
}

export function panViewport({ x, y, scale }: Viewport, offset: Point): Viewport {
  return { x: x - offset.x / scale, y: y - offset.y / scale, scale };
}

export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  return { ...viewport, scale: clampScale(viewport.scale * factor) };
}

export function interpolateViewport(from: Viewport, to: Viewport, progress: number): Viewport {
  return {
    x: from.x + wrapLongitude(to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
    scale: from.scale * (to.scale / from.scale) ** progress,
  };
}
