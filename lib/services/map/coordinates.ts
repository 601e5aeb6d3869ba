import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '@/lib/api/schema';
import { type MapRegion, wrapLongitude } from '@/lib/utils/mapRegion';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** iOS reports a longitude above 180 for a region that crosses the antimeridian. */
export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function toRegion({ center, span }: MapRegion): Region {
  return { ...toLatLng(center), latitudeDelta: span.lat, longitudeDelta: span.lng };
}
