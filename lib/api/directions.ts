import { apiClient } from './client';
import type { QueryParams, ResponseBody } from './operations';
import type { Route } from './schema';

/** Resolves to null when there is no route. */
export async function getRoute(
  params: QueryParams<'getDirections'>,
  signal: AbortSignal,
): Promise<Route | null> {
  const response = await apiClient.get<ResponseBody<'getDirections'>>('/directions', {
    params,
    signal,
  });
  return response.data.route;
}
