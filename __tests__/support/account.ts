import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAccount, handleAccountRequest } from './accountServer';
import { advanceTime, pressControl, renderApp } from './app';
import { createDeferred } from './builders';
import { services } from './services';

/** Returns the place ids of the favorites that the server holds for `subject`. */
export function getServerPlaceIds(subject) {
  return getAccount(subject).favorites.map(({ placeId }) => placeId);
}

export async function openTab(path) {
  await act(async () => router.navigate(path));
  await advanceTime(0);
}

/** Signs in on Profile, and stays there. */
export async function signInAs(subject = 'first-user') {
  services.identity.requestCredential.mockResolvedValue({ idToken: subject });
  await openTab('/profile');
  await pressControl('Sign in with Google');
}

export async function signOut() {
  await openTab('/profile');
  await pressControl('Sign out');
}

/** Launches the app, signs in to an account that holds `accountData`, and opens `url`. */
export async function renderSignedIn({ url = '/', ...accountData } = {}) {
  Object.assign(getAccount(), accountData);
  await renderApp({ url: '/profile' });
  await signInAs();
  await openTab(url);
}

export function pressHeart(name = 'Maison Zaatar') {
  return pressControl(`Save ${name}`, 'checkbox');
}

/** Lets the server handle the next request of `handler`. Returns what delivers the response. */
export function delayResponse(handler) {
  const deferred = createDeferred();
  let requestCount = 0;
  handler.reply(async (request) => {
    const response = handleAccountRequest(request);
    if (++requestCount === 1) await deferred.promise;
    return response;
  });
  return async () => {
    await act(async () => deferred.resolve());
    await advanceTime(0);
  };
}
