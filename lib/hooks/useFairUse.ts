import { useEffect, useSyncExternalStore } from 'react';

import {
  recordDetailOpen,
  selectDetailOpens,
  useDetailOpensStore,
} from '@/lib/stores/detailOpensStore';
import { getDeviceDate, subscribeToClock } from '@/lib/utils/clock';
import { MAX_DAILY_DETAIL_OPENS } from '@/lib/utils/tiers';

import { useTier } from './usePremium';

/** Reports whether the free tier's daily cap keeps `placeId` from opening. */
export function useIsOverDailyLimit(placeId: string): boolean {
  const tier = useTier();
  const date = useSyncExternalStore(subscribeToClock, getDeviceDate);

  return useDetailOpensStore((state) => {
    const { placeIds, detailOpens } = selectDetailOpens(state, date);
    return tier === 'free' && detailOpens >= MAX_DAILY_DETAIL_OPENS && !placeIds.includes(placeId);
  });
}

/** Counts `placeId` towards the daily cap once its detail has loaded. */
export function useDetailOpenCounter(placeId: string, isLoaded: boolean): void {
  const tier = useTier();

  useEffect(() => {
    if (isLoaded) recordDetailOpen(placeId, tier);
  }, [placeId, isLoaded, tier]);
}
