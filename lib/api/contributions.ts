import { apiClient } from './client';
import type { RequestBody, ResponseBody } from './operations';
import type { Contribution, DietTag, DinerRating } from './schema';

export async function getContribution(placeId: string, signal: AbortSignal): Promise<Contribution> {
  const response = await apiClient.get<Contribution>(`/me/contributions/${placeId}`, { signal });
  return response.data;
}

export async function castVotes(
  placeId: string,
  body: RequestBody<'castVotes'>,
  signal: AbortSignal,
): Promise<DietTag[]> {
  const path = `/places/${placeId}/votes`;
  const response = await apiClient.post<ResponseBody<'castVotes'>>(path, body, { signal });
  return response.data.dietTags;
}

export async function ratePlace(
  placeId: string,
  body: RequestBody<'ratePlace'>,
  signal: AbortSignal,
): Promise<DinerRating> {
  const response = await apiClient.post<DinerRating>(`/places/${placeId}/rating`, body, { signal });
  return response.data;
}
