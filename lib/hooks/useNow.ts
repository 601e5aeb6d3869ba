import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { subscribeToForeground } from '@/lib/utils/foreground';

function getCurrentMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

function subscribeToMinutes(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const handleTick = () => {
    clearTimeout(timer);
    timer = setTimeout(handleTick, getCurrentMinute() + millisecondsInMinute - Date.now());
    listener();
  };

  handleTick();
  // Timers are suspended in the background.
  const unsubscribe = subscribeToForeground(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Returns the start of the current minute in epoch milliseconds, and re-renders on the next. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToMinutes, getCurrentMinute);
}
