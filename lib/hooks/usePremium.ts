import { millisecondsInDay } from 'date-fns/constants';

import type { Tier } from '@/lib/api/schema';
import { useSignedInUserId } from '@/lib/stores/accountStore';
import { selectExpiry, useEntitlementStore } from '@/lib/stores/entitlementStore';

import { useHasPassed } from './useHasPassed';

const GRACE_PERIOD_MS = 3 * millisecondsInDay;

export interface Premium {
  /** `grace` lasts from the expiry until the server answers, which `useEntitlementSync` awaits. */
  status: 'active' | 'grace';
  /** When `status` ends at the latest, in epoch milliseconds. */
  endsAt: number;
}

/** Returns the signed-in account's last known Premium, or null on the free tier. */
export function usePremium(): Premium | null {
  const userId = useSignedInUserId();
  const expiresAt = useEntitlementStore((state) => selectExpiry(state, userId)) ?? -Infinity;
  const graceEndsAt = expiresAt + GRACE_PERIOD_MS;
  const hasExpired = useHasPassed(expiresAt);
  const hasGraceEnded = useHasPassed(graceEndsAt);

  if (!hasExpired) return { status: 'active', endsAt: expiresAt };
  return hasGraceEnded ? null : { status: 'grace', endsAt: graceEndsAt };
}

export function useTier(): Tier {
  return usePremium() ? 'premium' : 'free';
}
