import { apiClient } from './client';
import type { QueryParams } from './operations';
import type { Coordinates, Cuisine, Diet, SearchResult } from './schema';

export const FILTER_FLAGS = ['openNow', 'verifiedOnly', 'dedicatedOnly'] as const;

export type FilterFlag = (typeof FILTER_FLAGS)[number];
export type FilterFlags = Record<FilterFlag, boolean>;

export interface SearchFilter extends FilterFlags {
  diets: Diet[];
  cuisine: Cuisine | null;
}

export async function searchPlaces(
  center: Coordinates,
  { diets, cuisine, ...flags }: SearchFilter,
  signal: AbortSignal,
): Promise<SearchResult> {
  const params: QueryParams<'searchPlaces'> = {
    centerLat: center.lat,
    centerLng: center.lng,
    cuisine: cuisine ?? undefined,
    ...flags,
  };
  const response = await apiClient.get<SearchResult>('/places/search', {
    // axios would send the array as `diets[]=a&diets[]=b`; the API takes `diets=a,b`.
    params: { ...params, diets: diets.join(',') || undefined },
    signal,
  });
  return response.data;
}
