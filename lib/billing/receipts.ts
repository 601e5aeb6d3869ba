import { getEntitlement, redeemReceipt } from '@/lib/api/billing';
import { getErrorCode } from '@/lib/api/errors';
import type { Billing, StorePurchase } from '@/lib/services/billing';
import { getSignedInUserId } from '@/lib/stores/accountStore';
import { isPremiumOnServer, receiveEntitlement } from '@/lib/stores/entitlementStore';
import {
  getSubscriptions,
  isPending,
  markUploaded,
  type PendingSubscription,
  removeSubscriptions,
  saveSubscription,
} from '@/lib/stores/subscriptionsStore';

/** Assigns a purchase to `userId`, and keeps its receipt until the server has answered. */
export function storeReceipt(
  userId: string,
  { subscriptionId, receipt }: StorePurchase,
  { keepOwner } = { keepOwner: true },
): PendingSubscription {
  const subscription = { subscriptionId, userId, pendingUpload: { receipt, keepOwner } };
  saveSubscription(subscription);
  return subscription;
}

/** Rejects if the upload fails, which keeps the receipt, or if the receipt is invalid. */
export async function uploadReceipt(
  subscription: PendingSubscription,
  signal?: AbortSignal,
): Promise<void> {
  const { userId, pendingUpload } = subscription;
  // The request carries the current token, which would give the receipt to another account.
  if (userId !== getSignedInUserId()) return;
  try {
    receiveEntitlement(userId, await redeemReceipt(pendingUpload, signal));
    markUploaded(subscription);
  } catch (error) {
    const errorCode = getErrorCode(error);
    const hasOtherOwner = errorCode === 'receipt_in_use';
    if (hasOtherOwner || errorCode === 'invalid_receipt') {
      removeSubscriptions((stored) => stored === subscription);
    }
    if (!hasOtherOwner) throw error;
  }
}

/** Returns the store's active subscription, if `userId` bought or restored it on this device. */
async function findUserPurchase(userId: string, billing: Billing): Promise<StorePurchase | null> {
  const subscriptionIds = getSubscriptions(userId).map(({ subscriptionId }) => subscriptionId);
  if (subscriptionIds.length === 0) return null;
  const purchase = await billing.currentEntitlement();
  return purchase && subscriptionIds.includes(purchase.subscriptionId) ? purchase : null;
}

/** Reads the entitlement of `userId`, and then uploads the receipts that the server lacks. */
export async function syncEntitlement(
  userId: string,
  billing: Billing,
  signal?: AbortSignal,
): Promise<void> {
  receiveEntitlement(userId, await getEntitlement(signal));
  for (const subscription of getSubscriptions(userId).filter(isPending)) {
    await uploadReceipt(subscription, signal);
  }
  if (isPremiumOnServer(userId)) return;

  // A subscription that has ended on the server and is active in the store has renewed.
  const renewal = await findUserPurchase(userId, billing);
  if (renewal && !signal?.aborted) await uploadReceipt(storeReceipt(userId, renewal), signal);
}
