import * as SecureStore from 'expo-secure-store';

/** Keeps the session token across restarts. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

const KEY = 'sumac.sessionToken';
/** Readable when iOS prewarms the app on a locked phone, and never moved to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  getToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
