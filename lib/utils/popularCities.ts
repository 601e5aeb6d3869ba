import type { TFunction } from 'i18next';

import type { City } from '@/lib/api/schema';

const POPULAR_CITIES = [
  { id: 'paris', lat: 48.8566, lng: 2.3522 },
  { id: 'tokyo', lat: 35.6812, lng: 139.7671 },
  { id: 'newYork', lat: 40.7549, lng: -73.984 },
  { id: 'istanbul', lat: 41.0082, lng: 28.9784 },
  { id: 'london', lat: 51.5074, lng: -0.1278 },
  { id: 'dubai', lat: 25.2048, lng: 55.2708 },
] as const;

export function getPopularCities(t: TFunction): City[] {
  return POPULAR_CITIES.map(({ id, lat, lng }) => ({
    name: t(`cities.popular.${id}.name`),
    region: t(`cities.popular.${id}.region`),
    lat,
    lng,
  }));
}
