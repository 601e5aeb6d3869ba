import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { delayResponse, switchAccount } from '../../support/account';
import { stubAccountRoutes } from '../../support/accountServer';
import { advanceTime, navigateTo, pressControl, restartApp } from '../../support/app';
import { EXPIRES_AT, receiptOwners } from '../../support/billingServer';
import {
  ACTIVE_STATUS,
  FREE_STATUS,
  pressSubscribe,
  renderAndSubscribe,
  renderPaywall,
  stubPurchase,
  stubSubscription,
} from '../../support/premium';
import { getRequests, server } from '../../support/server';
import { returnToForeground } from '../../support/services';

const RETRY_INTERVAL_MS = 30_000;

/** Subscribes while uploads fail, and then lets the server accept them again. */
async function subscribeDuringOutage() {
  server.onPost('/me/purchases').reply(503);
  await renderAndSubscribe();
  await screen.findByText('Your purchase is safe');
  stubAccountRoutes();
}

describe('a receipt whose upload failed', () => {
  test.each([
    ['the retry interval', () => advanceTime(RETRY_INTERVAL_MS)],
    ['a return to the foreground', returnToForeground],
    ['a press of Activate Premium', () => pressControl('Activate Premium')],
  ])('is sent again after %s', async (_, triggerRetry) => {
    await subscribeDuringOutage();
    await triggerRetry();

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('prevents a second purchase', async () => {
    await subscribeDuringOutage();
    expect(screen.queryByText(/^Subscribe/)).toBeNull();
  });

  test('waits for the account that bought it', async () => {
    await subscribeDuringOutage();
    await switchAccount('second-user');
    expect(receiptOwners.size).toBe(0);

    await switchAccount('first-user');
    expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
  });

  test('is dropped with a toast once the server refuses it', async () => {
    stubPurchase('invalid-receipt');
    await subscribeDuringOutage();
    await returnToForeground();
    await screen.findByText(/couldn't verify your Premium purchase/);
    server.resetHistory();

    await advanceTime(2 * RETRY_INTERVAL_MS);
    expect(getRequests('/me/purchases')).toEqual([]);
  });
});

test('a receipt survives a kill during its upload', async () => {
  server.onPost('/me/purchases').reply(() => new Promise(() => {}));
  await renderAndSubscribe();
  stubAccountRoutes();

  await restartApp('/profile');
  expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
});

test('an answer from before the purchase does not undo it', async () => {
  await renderPaywall();
  const deliverResponse = delayResponse(server.onGet('/me/entitlement'));
  await returnToForeground();
  await pressSubscribe();
  server.onPost('/me/purchases').networkError();

  await deliverResponse();
  expect(screen.getByText('Welcome to Premium')).toBeOnTheScreen();
});

describe('after a purchase on this device', () => {
  beforeEach(renderAndSubscribe);

  test('a renewal is sent once the period has ended', async () => {
    stubSubscription('renewal-receipt');
    await restartApp('/profile', EXPIRES_AT);

    expect(await screen.findByText('Active until Mar 14, 2027')).toBeOnTheScreen();
  });

  test('a renewal does not go to another account that is signed in', async () => {
    await switchAccount('second-user');
    stubSubscription('renewal-receipt');
    await restartApp('/profile', EXPIRES_AT);

    expect(receiptOwners.has('renewal-receipt')).toBe(false);
  });

  test("another store account's subscription is not sent", async () => {
    stubSubscription('renewal-receipt', 'subscription-2');
    await restartApp('/profile', EXPIRES_AT);

    expect(receiptOwners.has('renewal-receipt')).toBe(false);
  });

  test('a purchase that was restored on another account is not taken back', async () => {
    receiptOwners.set('first-receipt', 'second-user');
    await restartApp('/profile');

    expect(await screen.findByText(FREE_STATUS)).toBeOnTheScreen();
    expect(receiptOwners.get('first-receipt')).toBe('second-user');
  });

  test('deleting the account erases its entitlement and subscription', async () => {
    await navigateTo('/profile');
    await pressControl('Delete account');
    await pressControl('Delete my account');

    const rows = await AsyncStorage.multiGet(['sumac.entitlement', 'sumac.subscriptions']);
    expect(JSON.stringify(rows)).not.toMatch(/user-\d/);
  });
});
