import { apiClient, getAuthorization } from './client';
import type { AppleSignInRequest, AuthProvider, Session } from './schema';

export async function createSession(
  provider: AuthProvider,
  request: AppleSignInRequest,
): Promise<Session> {
  const response = await apiClient.post<Session>(`/auth/${provider}`, request);
  return response.data;
}

export async function renewSession(): Promise<Session> {
  const response = await apiClient.post<Session>('/auth/session');
  return response.data;
}

export async function revokeSession(token: string): Promise<void> {
  await apiClient.delete('/auth/session', { headers: { Authorization: getAuthorization(token) } });
}

export async function deleteUser(): Promise<void> {
  await apiClient.delete('/me');
}
