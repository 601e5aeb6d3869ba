import type { ReceiptUpload } from '@/lib/api/billing';

import { useAccountStore } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

/** A store subscription that was bought or restored on this device. */
interface Subscription {
  subscriptionId: string;
  /** The only account for which its receipts are sent in the background. */
  userId: string;
  /** The receipt that the server has not answered yet. */
  pendingUpload: ReceiptUpload | null;
}

export type PendingSubscription = Subscription & { pendingUpload: ReceiptUpload };

export const useSubscriptionsStore = createPersistedStore<{ subscriptions: Subscription[] }>(
  { name: 'sumac.subscriptions', version: 1 },
  { subscriptions: [] },
);

export function isPending(subscription: Subscription): subscription is PendingSubscription {
  return subscription.pendingUpload !== null;
}

export function getSubscriptions(userId: string): Subscription[] {
  const { subscriptions } = useSubscriptionsStore.getState();
  return subscriptions.filter((subscription) => subscription.userId === userId);
}

/** Also true while the session is expired, when the receipt waits for the next sign-in. */
export function useHasPendingReceipt(): boolean {
  const userId = useAccountStore(({ user, status }) => (status === 'signedOut' ? null : user?.id));
  return useSubscriptionsStore(({ subscriptions }) =>
    subscriptions.some((subscription) => subscription.userId === userId && isPending(subscription)),
  );
}

/** Adds `subscription`, in place of the one with the same id. */
export function saveSubscription(subscription: Subscription): void {
  useSubscriptionsStore.setState(({ subscriptions }) => ({
    subscriptions: [
      ...subscriptions.filter((stored) => stored.subscriptionId !== subscription.subscriptionId),
      subscription,
    ],
  }));
}

/** Does nothing if `subscription` was replaced or removed during its upload. */
export function markUploaded(subscription: Subscription): void {
  if (useSubscriptionsStore.getState().subscriptions.includes(subscription)) {
    saveSubscription({ ...subscription, pendingUpload: null });
  }
}

export function removeSubscriptions(shouldRemove: (subscription: Subscription) => boolean): void {
  useSubscriptionsStore.setState(({ subscriptions }) => ({
    subscriptions: subscriptions.filter((subscription) => !shouldRemove(subscription)),
  }));
}
