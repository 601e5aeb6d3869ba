import type { TokenStorage } from '@/lib/services/tokenStorage';

const KEY = 'dev.sessionToken';

export const browserTokenStorage: TokenStorage = {
  getToken: async () => localStorage.getItem(KEY),
  setToken: async (token) => localStorage.setItem(KEY, token),
  deleteToken: async () => localStorage.removeItem(KEY),
};
