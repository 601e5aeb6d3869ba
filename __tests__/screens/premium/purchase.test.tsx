import { screen } from '@testing-library/react-native';

import { signOut } from '../../support/account';
import { advanceTime, pressControl, renderApp } from '../../support/app';
import { receiptOwners } from '../../support/billingServer';
import { createDeferred } from '../../support/builders';
import {
  pressSubscribe,
  renderAndSubscribe,
  renderPaywall,
  renderPremium,
  stubPurchase,
  stubSubscription,
} from '../../support/premium';
import { server } from '../../support/server';
import { services } from '../../support/services';

test('buying the selected plan unlocks Premium', async () => {
  await renderPaywall();
  await pressControl(/Monthly/, 'radio');
  await pressControl('Subscribe for $2.99 a month');

  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  expect(services.billing.purchase.mock.calls).toEqual([['monthly']]);
});

test('the controls are disabled during a purchase', async () => {
  services.billing.purchase.mockReturnValue(createDeferred().promise);
  await renderAndSubscribe();

  expect(screen.getByRole('button', { name: /Completing your purchase/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /Monthly/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
});

test.each([
  ['Purchase canceled', () => services.billing.purchase.mockResolvedValue(null)],
  [
    "The purchase didn't go through",
    () => services.billing.purchase.mockRejectedValue(new Error('declined')),
  ],
  ["We couldn't verify this purchase", () => stubPurchase('invalid-receipt')],
])('after "%s" the offer remains', async (expectedTitle, stubOutcome) => {
  stubOutcome();
  await renderAndSubscribe();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Subscribe for/ })).toBeEnabled();
});

test.each([
  ["Couldn't check your account", () => server.onGet('/me/entitlement').timeout()],
  ['You already have a subscription', () => stubSubscription()],
])('with "%s" the payment sheet does not open', async (expectedTitle, stubCause) => {
  stubCause();
  await renderAndSubscribe();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(services.billing.purchase).not.toHaveBeenCalled();
});

test('a purchase carries on after sign-in to an account whose stored Premium is outdated', async () => {
  await renderPremium();
  await signOut();
  receiptOwners.clear();
  await pressControl(/Upgrade to Premium/);
  await pressSubscribe();
  await pressControl('Sign in with Apple');

  expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
});

describe('restoring', () => {
  test('moves the purchase from another account', async () => {
    receiptOwners.set(stubSubscription().receipt, 'second-user');
    await renderPaywall();
    await pressControl('Restore purchases');

    expect(await screen.findByText('Premium restored')).toBeOnTheScreen();
  });

  test.each([
    ['no purchase', 'Nothing to restore', async () => null],
    ['an expired purchase', 'Nothing to restore', async () => ({ receipt: 'expired-receipt' })],
    ['a store error', "Couldn't check your purchases", () => Promise.reject(new Error('timeout'))],
  ])('with %s says "%s"', async (_, expectedTitle, restorePurchase) => {
    services.billing.restore.mockImplementation(restorePurchase);
    await renderPaywall();
    await pressControl('Restore purchases');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('signed out', () => {
  beforeEach(async () => {
    services.identity.requestCredential.mockResolvedValue({ idToken: 'first-user' });
    await renderApp({ url: '/paywall' });
  });

  async function subscribeAndSignIn() {
    await pressSubscribe();
    await pressControl('Sign in with Apple');
  }

  test('a purchase carries on after sign-in', async () => {
    await subscribeAndSignIn();
    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('a restore carries on after sign-in', async () => {
    stubSubscription();
    await pressControl('Restore purchases');
    await pressControl('Sign in with Apple');

    expect(await screen.findByText('Premium restored')).toBeOnTheScreen();
  });

  test('an account that turns out to be Premium is not charged', async () => {
    receiptOwners.set('first-receipt', 'first-user');
    await subscribeAndSignIn();

    expect(await screen.findByText("You haven't been charged again.")).toBeOnTheScreen();
    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  test('a sign-in that completes after the user went back buys nothing', async () => {
    const credential = createDeferred();
    services.identity.requestCredential.mockReturnValue(credential.promise);
    await subscribeAndSignIn();
    await pressControl('Back to plans');

    credential.resolve({ idToken: 'first-user' });
    await advanceTime(100);
    expect(await services.tokenStorage.getToken()).not.toBeNull();
    expect(services.billing.purchase).not.toHaveBeenCalled();
  });
});
