import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

export function setServerUrl(serverUrl: string): void {
  apiClient.defaults.baseURL = serverUrl;
}

/** Returns the absolute URL of `path` on the server. */
export function resolveServerUrl(path: string): string {
  return apiClient.getUri({ url: path });
}
