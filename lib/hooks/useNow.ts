import { useSyncExternalStore } from 'react';

import { getCurrentMinute, subscribeToClock } from '@/lib/utils/clock';

/** Returns the start of the current minute in epoch milliseconds, and re-renders on the next. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
