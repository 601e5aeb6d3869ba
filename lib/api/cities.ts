import { apiClient } from './client';
import type { QueryParams, ResponseBody } from './operations';
import type { City, CitySuggestion, Coordinates } from './schema';

export async function suggestCities(
  params: QueryParams<'suggestCities'>,
  signal: AbortSignal,
): Promise<CitySuggestion[]> {
  const response = await apiClient.get<ResponseBody<'suggestCities'>>('/cities/suggestions', {
    params,
    signal,
  });
  return response.data.suggestions;
}

export async function getSuggestedCity(
  { cityId, name, region }: CitySuggestion,
  params: QueryParams<'getCityCenter'>,
): Promise<City> {
  const response = await apiClient.get<Coordinates>(`/cities/${cityId}`, { params });
  return { name, region, ...response.data };
}

export async function geocodeCity(params: QueryParams<'geocodeCity'>): Promise<City | null> {
  const response = await apiClient.get<ResponseBody<'geocodeCity'>>('/geocode', { params });
  return response.data.city;
}
