import type { Entitlement } from '@/lib/api/schema';

import { getSignedInUserId } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

interface EntitlementState {
  /** The account that the server's last answer was about. It applies to no other. */
  userId: string | null;
  /** The end of Premium in epoch milliseconds, or null on the free tier. */
  expiresAt: number | null;
}

export const useEntitlementStore = createPersistedStore<EntitlementState>(
  { name: 'sumac.entitlement', version: 1 },
  { userId: null, expiresAt: null },
);

export function selectExpiry(state: EntitlementState, userId: string | null): number | null {
  return state.userId === userId ? state.expiresAt : null;
}

/** Reports whether the last entitlement response for `userId` was Premium, even if it has expired. */
export function isPremiumOnServer(userId: string): boolean {
  return selectExpiry(useEntitlementStore.getState(), userId) !== null;
}

/** Stores the server's answer about `userId`, unless that account has signed out since. */
export function receiveEntitlement(userId: string, { entitlementExpiresAt }: Entitlement): void {
  if (userId !== getSignedInUserId()) return;
  const expiresAt = entitlementExpiresAt === null ? null : Date.parse(entitlementExpiresAt);
  useEntitlementStore.setState({ userId, expiresAt });
}

export function clearEntitlement(): void {
  useEntitlementStore.setState(useEntitlementStore.getInitialState());
}
