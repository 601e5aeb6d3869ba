import { act, screen } from '@testing-library/react-native';

import { getAccount, handleAccountRequest } from './accountServer';
import { advanceTime, navigateTo, pressControl, renderApp } from './app';
import { createDeferred } from './builders';
import { services, setOnline } from './services';

/** Returns the place ids of the favorites that the server holds for `subject`. */
export function getServerPlaceIds(subject) {
  return getAccount(subject).favorites.map(({ placeId }) => placeId);
}

/** Signs in on Profile, and stays there. */
export async function signInAs(subject = 'first-user') {
  services.identity.requestCredential.mockResolvedValue({ idToken: subject });
  await navigateTo('/profile');
  await pressControl('Sign in with Google');
}

export async function signOut() {
  await navigateTo('/profile');
  await pressControl('Sign out');
}

/** Signs out, reconnects if the device is offline, and signs in as `subject`. */
export async function switchAccount(subject) {
  await signOut();
  await setOnline(true);
  await signInAs(subject);
}

/** Launches the app, signs in to an account that holds `accountData`, and opens `url`. */
export async function renderSignedIn({ url = '/', ...accountData } = {}) {
  Object.assign(getAccount(), accountData);
  await renderApp({ url: '/profile' });
  await signInAs();
  await navigateTo(url);
}

export function getHeart(name = 'Maison Zaatar') {
  return screen.getByRole('checkbox', { name: `Save ${name}` });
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
