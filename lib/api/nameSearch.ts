import { apiClient } from './client';
import type { QueryParams } from './operations';
import type { NameSearchResult } from './schema';

export async function findPlacesByName(
  params: QueryParams<'findPlacesByName'>,
  signal: AbortSignal,
): Promise<NameSearchResult> {
  const response = await apiClient.get<NameSearchResult>('/places/find', { params, signal });
  return response.data;
}
