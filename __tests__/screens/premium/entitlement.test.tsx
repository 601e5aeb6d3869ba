import { screen } from '@testing-library/react-native';

import { delayResponse, renderSignedIn, signInAs, signOut } from '../../support/account';
import { stubAccountRoutes } from '../../support/accountServer';
import { advanceTime, pressControl, restartApp } from '../../support/app';
import { EXPIRES_AT, GRACE_ENDS_AT, receiptOwners } from '../../support/billingServer';
import { ACTIVE_STATUS, expireSession, FREE_STATUS, renderPremium } from '../../support/premium';
import { server, stallRequests } from '../../support/server';
import { returnToForeground, setOnline } from '../../support/services';
import { pushMessage } from '../../support/sockets';

const GRACE_STATUS = /Unlocked until Feb 17, 2027/;

test.each([
  ["the socket's hint", () => pushMessage({ type: 'entitlement_changed' })],
  ['a reconnect of the socket', () => pushMessage({ type: 'ready' })],
  ['a return to the foreground', returnToForeground],
  ['a launch', () => restartApp('/profile')],
])("another device's purchase shows after %s", async (_, triggerSync) => {
  await renderSignedIn({ url: '/profile' });
  receiptOwners.set('first-receipt', 'first-user');

  await triggerSync();
  expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
});

test('an expired session ends Premium', async () => {
  await renderPremium();
  await expireSession();

  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
});

test('the stored entitlement does not apply to the next account', async () => {
  await renderPremium();
  await signOut();
  stallRequests('/me/entitlement');
  await signInAs('second-user');

  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
});

test('a late answer about the previous account does not apply to the next', async () => {
  const deliverResponse = delayResponse(server.onGet('/me/entitlement'));
  await renderPremium();
  await signOut();
  await signInAs('second-user');

  await deliverResponse();
  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
});

test('with a reachable server, Premium ends at its expiry', async () => {
  await renderPremium();
  await restartApp('/profile', EXPIRES_AT - 1);
  expect(screen.getByText(ACTIVE_STATUS)).toBeOnTheScreen();

  await advanceTime(1);
  await advanceTime(0);
  expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
});

describe.each([
  ['offline', () => setOnline(false)],
  ['with a server that times out', () => server.onGet('/me/entitlement').timeout()],
])('%s', (_, disconnectServer) => {
  beforeEach(async () => {
    await renderPremium();
    await disconnectServer();
  });

  test('the grace period starts at the expiry', async () => {
    await restartApp('/profile', EXPIRES_AT - 1);
    expect(screen.getByText(ACTIVE_STATUS)).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText(GRACE_STATUS)).toBeOnTheScreen();
  });

  test('the grace period ends after exactly 3 days', async () => {
    await restartApp('/profile', GRACE_ENDS_AT - 1);
    expect(screen.getByText(GRACE_STATUS)).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  });

  test('the grace period ends once the server answers', async () => {
    await restartApp('/profile', EXPIRES_AT);
    stubAccountRoutes();
    await setOnline(true);

    await advanceTime(30_000);
    expect(screen.getByText(FREE_STATUS)).toBeOnTheScreen();
  });
});

test('a subscriber who deletes the account is told that billing continues', async () => {
  await renderPremium();
  await pressControl('Delete account');

  expect(screen.getByText(/Billing continues/)).toBeOnTheScreen();
});

test('a free user who deletes the account gets no billing warning', async () => {
  await renderSignedIn({ url: '/profile' });
  await pressControl('Delete account');

  expect(screen.queryByText(/Billing continues/)).toBeNull();
});
