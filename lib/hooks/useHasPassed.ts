import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/lib/utils/clock';

/** Reports whether `deadline`, in epoch milliseconds, has passed, and re-renders at that time. */
export function useHasPassed(deadline: number): boolean {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(listener, deadline),
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => Date.now() >= deadline);
}
