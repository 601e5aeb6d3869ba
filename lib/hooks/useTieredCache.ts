import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { lockTieredQueries, refetchTieredQueries } from '@/lib/queries/tieredQueries';
import { useIsSignedIn } from '@/lib/stores/accountStore';

import { useTier } from './usePremium';

/** Keeps cached content in line with the tier. Locking needs no connection. */
export function useTieredCache(): void {
  const client = useQueryClient();
  const tier = useTier();
  const isSignedIn = useIsSignedIn();
  const previousTier = useRef(tier);

  useEffect(() => {
    if (tier !== previousTier.current) void refetchTieredQueries(client);
    previousTier.current = tier;
  }, [client, tier]);

  // A session can receive Premium content and end before its entitlement has changed `tier`.
  useEffect(() => {
    if (tier === 'free') lockTieredQueries(client);
  }, [client, tier, isSignedIn]);
}
