import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getEntitlementQuery, refreshEntitlement } from '@/lib/queries/entitlementQuery';
import { useServices } from '@/lib/services/services';
import { useSignedInUserId } from '@/lib/stores/accountStore';
import { useHasPendingReceipt } from '@/lib/stores/subscriptionsStore';

import { usePremium } from './usePremium';

const RETRY_INTERVAL_MS = 30_000;

/** Syncs the entitlement at start, on sign-in, on reconnect, on foreground and at its expiry. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const userId = useSignedInUserId();
  const hasPendingReceipt = useHasPendingReceipt();
  const isInGrace = usePremium()?.status === 'grace';

  useQuery({
    ...getEntitlementQuery(userId, billing),
    refetchInterval: ({ state }) =>
      (state.status === 'error' || hasPendingReceipt || isInGrace) && RETRY_INTERVAL_MS,
  });

  useEffect(() => {
    if (isInGrace) refreshEntitlement();
  }, [isInGrace]);
}
