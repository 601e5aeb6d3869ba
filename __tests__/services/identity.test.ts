import { openAuthSessionAsync } from 'expo-web-browser';

import { redirectSystemPath } from '@/app/+native-intent';
import { deviceIdentity } from '@/lib/services/identity';

import { SERVER_URL } from '../support/server';

jest.mock('expo-web-browser');
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { clientIds: { apple: 'apple-client', google: 'google-client' } } },
}));

const getQuery = (url) => Object.fromEntries(new URL(url).searchParams);

/** Has the browser return `fields`, with the request's state unless `fields` replaces it. */
function stubCallback(fields) {
  openAuthSessionAsync.mockImplementation(async (authUrl, callbackUrl) => {
    const fragment = new URLSearchParams({ state: getQuery(authUrl).state, ...fields });
    return { type: 'success', url: `${callbackUrl}#${fragment}` };
  });
}

test.each([
  ['apple', 'code id_token'],
  ['google', 'id_token'],
])('%s is asked to post its answer to the server', async (provider, responseType) => {
  stubCallback({ id_token: 'token' });
  await deviceIdentity.requestCredential(provider, 'nonce-hash');

  const [authUrl, callbackUrl] = openAuthSessionAsync.mock.lastCall;
  expect(callbackUrl).toBe('sumac://auth-callback');
  expect(getQuery(authUrl)).toMatchObject({
    client_id: `${provider}-client`,
    nonce: 'nonce-hash',
    redirect_uri: `${SERVER_URL}/auth/callback`,
    response_mode: 'form_post',
    response_type: responseType,
  });
});

test('the callback yields the identity token and the authorization code', async () => {
  stubCallback({ id_token: 'token', code: 'code' });
  expect(await deviceIdentity.requestCredential('apple', 'hash')).toEqual({
    idToken: 'token',
    authorizationCode: 'code',
  });
});

test('closing the browser is a cancellation', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'dismiss' });
  expect(await deviceIdentity.requestCredential('google', 'hash')).toBeNull();
});

test.each(['access_denied', 'user_cancelled_authorize'])('%s is a cancellation', async (error) => {
  stubCallback({ error });
  expect(await deviceIdentity.requestCredential('apple', 'hash')).toBeNull();
});

test.each([
  ['state_mismatch', { id_token: 'token', state: 'another-request' }],
  ['invalid_client', { error: 'invalid_client' }],
  ['missing_id_token', {}],
])('%s is a failure', async (expectedCode, fields) => {
  stubCallback(fields);
  await expect(deviceIdentity.requestCredential('google', 'hash')).rejects.toThrow(expectedCode);
});

test.each([
  ['sumac://auth-callback#id_token=token', null],
  ['sumac://p/place-id', 'sumac://p/place-id'],
])('the router takes the link %s as %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
