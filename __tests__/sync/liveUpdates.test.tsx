import { screen } from '@testing-library/react-native';

import { renderSignedIn, signOut } from '../support/account';
import { getAccount, getSessionTokens } from '../support/accountServer';
import { advanceTime, renderApp } from '../support/app';
import { buildFavorite, LAST_WEEK } from '../support/favorites';
import { returnToForeground } from '../support/services';
import { emitSocketEvent, pushMessage, sockets } from '../support/sockets';

test('the socket sends the token in a message, not in its URL', async () => {
  await renderSignedIn();
  await emitSocketEvent('open');

  const { url, send } = sockets.at(-1);
  expect(url).toBe('wss://sumac.example/live');
  expect(JSON.parse(send.mock.lastCall[0])).toEqual({
    type: 'authenticate',
    sessionToken: getSessionTokens()[0],
  });
});

test.each([
  ['its announcement', () => pushMessage({ type: 'favorites_changed' })],
  ['a reconnect', () => pushMessage({ type: 'ready' })],
  ['a notice of lost messages', () => pushMessage({ type: 'resync' })],
  ['a return to the foreground', returnToForeground],
])("another device's heart shows after %s", async (_, triggerSync) => {
  await renderSignedIn({ url: '/favorites' });
  getAccount().favorites = [buildFavorite('Sarrasin')];

  await triggerSync();
  expect(await screen.findByText('Sarrasin')).toBeOnTheScreen();
});

test("another device's diets apply to the search", async () => {
  await renderSignedIn();
  Object.assign(getAccount().preferences, { diets: ['halal'], dietsUpdatedAt: LAST_WEEK });

  await pushMessage({ type: 'preferences_changed' });
  expect(screen.getByRole('checkbox', { name: 'Halal' })).toBeChecked();
});

test('the delay before a reconnect grows with each failure', async () => {
  await renderApp();
  await emitSocketEvent('close', { code: 1006 });
  await advanceTime(1_000);
  await emitSocketEvent('close', { code: 1006 });
  await advanceTime(1_000);
  expect(sockets).toHaveLength(2);

  await advanceTime(1_000);
  expect(sockets).toHaveLength(3);
});

test('a socket closed for a revoked token expires the session', async () => {
  await renderSignedIn({ url: '/favorites' });
  await returnToForeground();

  await emitSocketEvent('close', { code: 4401 });
  expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
});

test('signing out closes the authenticated socket', async () => {
  await renderSignedIn();
  const { close } = sockets.at(-1);

  await signOut();
  expect(close).toHaveBeenCalled();
});
