import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { signInAs } from '../../support/account';
import { pressControl, renderApp } from '../../support/app';
import { getRequests, server } from '../../support/server';
import { services, setOnline } from '../../support/services';

beforeEach(() => renderApp({ url: '/profile' }));

test('the provider gets the hash of the nonce that the server gets', async () => {
  await signInAs();

  const { nonce } = JSON.parse(getRequests('/auth/google')[0].data);
  const expectedHash = createHash('sha256').update(nonce).digest('hex');
  expect(services.identity.requestCredential).toHaveBeenCalledWith('google', expectedHash);
});

test('signing in with Apple passes its authorization code on', async () => {
  const credential = { idToken: 'first-user', authorizationCode: 'apple-code' };
  services.identity.requestCredential.mockResolvedValue(credential);

  await pressControl('Sign in with Apple');
  expect(screen.getByText('Signed in with Apple')).toBeOnTheScreen();
  expect(JSON.parse(getRequests('/auth/apple')[0].data)).toMatchObject(credential);
});

test('the other provider is disabled during a sign-in', async () => {
  services.identity.requestCredential.mockReturnValue(new Promise(() => {}));

  await pressControl('Sign in with Apple');
  expect(screen.getByRole('button', { name: 'Sign in with Apple' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeDisabled();
});

test('a cancelled sign-in is silent', async () => {
  services.identity.requestCredential.mockResolvedValue(null);

  await pressControl('Sign in with Google');
  expect(screen.getByRole('button', { name: 'Sign in with Google' })).toBeEnabled();
  expect(screen.queryByText(/try again|signed in/i)).toBeNull();
});

test.each([
  [401, 'invalid_identity_token', /couldn't verify your Google sign-in/],
  [503, 'identity_provider_unavailable', /Google isn't answering/],
  [429, 'rate_limited', /Too many attempts/],
  [500, 'internal_error', /couldn't reach Sumac/],
])('a sign-in that fails with %i %s says why', async (status, code, expectedMessage) => {
  server.onPost('/auth/google').reply(status, { code });

  await signInAs();
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failure at the provider names the provider', async () => {
  services.identity.requestCredential.mockRejectedValue(new Error('state_mismatch'));

  await pressControl('Sign in with Apple');
  expect(await screen.findByText(/Apple couldn't sign you in/)).toBeOnTheScreen();
});

test('offline, sign-in says so without opening the provider', async () => {
  await setOnline(false);

  await signInAs();
  expect(await screen.findByText(/Signing in needs a connection/)).toBeOnTheScreen();
  expect(services.identity.requestCredential).not.toHaveBeenCalled();
});
