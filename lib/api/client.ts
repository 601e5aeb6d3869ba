import { create, HttpStatusCode, isAxiosError } from 'axios';

import { endSession, getSessionToken } from '@/lib/stores/accountStore';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function setServerUrl(serverUrl: string): void {
  apiClient.defaults.baseURL = serverUrl;
}

/** Returns the absolute URL of `path` on the server. */
export function resolveServerUrl(path: string): string {
  return apiClient.getUri({ url: path });
}

export function getAuthorization(token: string | null): string | null {
  return token && `Bearer ${token}`;
}

apiClient.interceptors.request.use((config) => {
  // A request that sets the header keeps it. Null sends none.
  if (!config.headers.has('Authorization')) {
    config.headers.Authorization = getAuthorization(getSessionToken());
  }
  return config;
});

apiClient.interceptors.response.use(undefined, (error: unknown) => {
  const isUnauthorized =
    isAxiosError(error) && error.response?.status === HttpStatusCode.Unauthorized;
  const config = isUnauthorized ? error.config : undefined;
  if (!config?.headers.Authorization) throw error;

  // A 401 for a previous token must not end the current session.
  if (config.headers.Authorization === getAuthorization(getSessionToken())) endSession('expired');
  // Without a token a public route succeeds, and any other answers 401 again.
  return apiClient.request({ ...config, headers: { ...config.headers, Authorization: null } });
});
