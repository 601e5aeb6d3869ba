import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { lockTieredQueries, refetchTieredQueries } from '@/lib/queries/tieredQueries';

import { useTier } from './usePremium';

/** Keeps cached content in line with the tier. Locking needs no connection. */
export function useTieredCache(): void {
  const client = useQueryClient();
  const tier = useTier();
  const previousTier = useRef(tier);

  useEffect(() => {
    if (tier !== previousTier.current) void refetchTieredQueries(client);
    previousTier.current = tier;
    // This also runs at start, because Premium can end while the app is closed.
    if (tier === 'free') lockTieredQueries(client);
  }, [client, tier]);
}
