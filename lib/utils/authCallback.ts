/** The fixed URL to which the server's `/auth/callback` forwards a provider's answer. */
export const AUTH_CALLBACK_URL = 'sumac://auth-callback';
