import type { Billing } from '@/lib/services/billing';
import { getSignedInUserId } from '@/lib/stores/accountStore';
import { isPremiumOnServer } from '@/lib/stores/entitlementStore';

import { storeReceipt, syncEntitlement, uploadReceipt } from './receipts';

/** `activate` uploads a pending receipt without waiting for the next retry. */
export type CheckoutAction =
  { type: 'purchase'; planId: string } | { type: 'restore' } | { type: 'activate' };

/**
 * `purchased` and `restored` mean that the store gave a receipt. Its upload can outlast the
 * checkout, so the stores hold the result: Premium, a pending receipt, or neither.
 */
export type CheckoutOutcome =
  | 'purchased'
  | 'restored'
  | 'cancelled'
  | 'alreadyPremium'
  | 'alreadySubscribed'
  | 'nothingToRestore';

async function purchasePlan(
  planId: string,
  userId: string,
  billing: Billing,
): Promise<CheckoutOutcome> {
  // The payment sheet opens only once both the server and the store report no subscription.
  await syncEntitlement(userId, billing);
  if (isPremiumOnServer(userId)) return 'alreadyPremium';
  if (await billing.currentEntitlement()) return 'alreadySubscribed';

  const purchase = await billing.purchase(planId);
  if (!purchase) return 'cancelled';
  await Promise.allSettled([uploadReceipt(storeReceipt(userId, purchase))]);
  return 'purchased';
}

async function restorePurchase(userId: string, billing: Billing): Promise<CheckoutOutcome> {
  const purchase = await billing.restore();
  if (!purchase) return 'nothingToRestore';
  await Promise.allSettled([uploadReceipt(storeReceipt(userId, purchase, { keepOwner: false }))]);
  return 'restored';
}

/** Runs `action` for the signed-in account. It never rejects once the store has given a receipt. */
export async function runCheckout(
  action: CheckoutAction,
  billing: Billing,
): Promise<CheckoutOutcome> {
  const userId = getSignedInUserId();
  if (userId === null) throw new Error(`The checkout action "${action.type}" requires a session`);

  switch (action.type) {
    case 'purchase':
      return purchasePlan(action.planId, userId, billing);
    case 'restore':
      return restorePurchase(userId, billing);
    case 'activate':
      await Promise.allSettled([syncEntitlement(userId, billing)]);
      return 'purchased';
  }
}
