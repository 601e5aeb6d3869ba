import type { City } from '@/lib/api/schema';
import { getDistanceM } from '@/lib/utils/distance';

import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_CITY_COUNT = 5;
/** The popular cities, the suggestions and the geocoder give slightly different centres. */
const SAME_CITY_DISTANCE_M = 20_000;

export const useRecentCitiesStore = createPersistedStore<{ cities: City[] }>(
  { name: 'sumac.recentCities', version: 1 },
  { cities: [] },
);

export function isSameCity(first: City, second: City): boolean {
  return first.name === second.name && getDistanceM(first, second) < SAME_CITY_DISTANCE_M;
}

export function addRecentCity(city: City): void {
  useRecentCitiesStore.setState(({ cities }) => {
    const otherCities = cities.filter((other) => !isSameCity(other, city));
    return { cities: [city, ...otherCities].slice(0, MAX_RECENT_CITY_COUNT) };
  });
}

export function clearRecentCities(): void {
  useRecentCitiesStore.setState({ cities: [] });
}
