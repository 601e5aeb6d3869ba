import { useCallback, useSyncExternalStore } from 'react';

import { subscribeToClock } from '@/lib/utils/clock';

/** Reports whether `deadline`, in epoch milliseconds, has come, and re-renders when it does. */
export function useHasPassed(deadline: number): boolean {
  const subscribe = useCallback(
    (listener: () => void) => subscribeToClock(listener, deadline),
    [deadline],
  );
  return useSyncExternalStore(subscribe, () => Date.now() >= deadline);
}
