import { renderSignedIn } from './account';
import { revokeSessions } from './accountServer';
import { pressControl } from './app';
import { receiptOwners } from './billingServer';
import { buildPlace } from './builders';
import { services } from './services';
import { pushMessage } from './sockets';

export const ACTIVE_STATUS = 'Active until Feb 14, 2027';
export const FREE_STATUS = 'Upgrade to Premium';

/** Makes the store report an active subscription, and returns it. */
export function stubSubscription(receipt = 'first-receipt', subscriptionId = 'subscription-1') {
  const purchase = { subscriptionId, receipt };
  services.billing.currentEntitlement.mockResolvedValue(purchase);
  services.billing.restore.mockResolvedValue(purchase);
  return purchase;
}

/** Makes the store's payment sheet succeed. */
export function stubPurchase(receipt) {
  services.billing.purchase.mockImplementation(async () => stubSubscription(receipt));
}

beforeEach(() => stubPurchase());

export const renderPaywall = () => renderSignedIn({ url: '/paywall' });
export const pressSubscribe = () => pressControl(/^Subscribe for/);

/** Launches the app, signs in, and subscribes on the Paywall. */
export async function renderAndSubscribe() {
  await renderPaywall();
  await pressSubscribe();
}

/** Launches the app and signs in to an account that subscribed on another device. */
export function renderPremium(url = '/profile') {
  receiptOwners.set('first-receipt', 'first-user');
  return renderSignedIn({ url });
}

/** Revokes the session, and causes a request by which the app finds out. */
export function expireSession() {
  revokeSessions();
  return pushMessage({ type: 'favorites_changed' });
}

/** Builds places that lie `spacingM` apart. */
export function buildPlaces(placeCount, spacingM = 100) {
  return Array.from({ length: placeCount }, (_, index) =>
    buildPlace({ name: `Place ${index + 1}`, distanceM: (index + 1) * spacingM }),
  );
}
