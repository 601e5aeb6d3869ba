import { apiClient } from './client';
import type { Preferences } from './schema';

const PATH = '/me/preferences';

export async function getPreferences(signal: AbortSignal): Promise<Preferences> {
  const response = await apiClient.get<Preferences>(PATH, { signal });
  return response.data;
}

export async function putPreferences(
  preferences: Preferences,
  signal: AbortSignal,
): Promise<Preferences> {
  const response = await apiClient.put<Preferences>(PATH, preferences, { signal });
  return response.data;
}
