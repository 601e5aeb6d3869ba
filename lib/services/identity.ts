import { AuthRequest, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { openAuthSessionAsync } from 'expo-web-browser';

import { resolveServerUrl } from '@/lib/api/client';
import type { AppleSignInRequest, AuthProvider } from '@/lib/api/schema';
import { AUTH_CALLBACK_URL } from '@/lib/utils/authCallback';

export type Credential = Omit<AppleSignInRequest, 'nonce'>;

export interface IdentityService {
  /** Has the user sign in at `provider`. Resolves to null when they cancel. */
  requestCredential(provider: AuthProvider, nonceHash: string): Promise<Credential | null>;
}

/** Sumac asks for no name or email address: the token's subject identifies the account. */
const PROVIDERS = {
  apple: {
    authorizationEndpoint: 'https://appleid.apple.com/auth/authorize',
    responseType: 'code id_token',
  },
  google: {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    responseType: 'id_token',
    scopes: ['openid'],
    prompt: Prompt.SelectAccount,
  },
};

const CANCELLATION_CODES = ['access_denied', 'user_cancelled_authorize'];

export const deviceIdentity: IdentityService = {
  async requestCredential(provider, nonceHash) {
    const { authorizationEndpoint, ...providerConfig } = PROVIDERS[provider];
    const request = new AuthRequest({
      ...providerConfig,
      clientId: Constants.expoConfig?.extra?.clientIds[provider],
      redirectUri: resolveServerUrl('/auth/callback'),
      usePKCE: false,
      extraParams: { nonce: nonceHash, response_mode: 'form_post' },
    });

    // `promptAsync` would wait for `redirectUri`, but the server forwards that to the app's URL.
    const authUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
    const browserResult = await openAuthSessionAsync(authUrl, AUTH_CALLBACK_URL);
    if (browserResult.type !== 'success') return null;

    const result = request.parseReturnUrl(browserResult.url);
    if (result.type === 'success' && result.params.id_token) {
      return { idToken: result.params.id_token, authorizationCode: result.params.code };
    }
    const errorCode = (result.type === 'error' && result.error?.code) || 'missing_id_token';
    if (CANCELLATION_CODES.includes(errorCode)) return null;
    throw new Error(`Authorization with ${provider} failed: ${errorCode}`);
  },
};
