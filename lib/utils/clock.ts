import { millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';

import { subscribeToForeground } from './foreground';

export function getCurrentMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

/** Returns today's date in the device's time zone, as yyyy-MM-dd. */
export function getDeviceDate(): string {
  return formatISO(Date.now(), { representation: 'date' });
}

/** Calls `listener` at the start of each minute, and at `deadline`. Returns the unsubscriber. */
export function subscribeToClock(listener: () => void, deadline = Infinity): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const handleTick = () => {
    const now = Date.now();
    const nextMinute = getCurrentMinute() + millisecondsInMinute;
    const nextTick = deadline > now ? Math.min(deadline, nextMinute) : nextMinute;
    clearTimeout(timer);
    timer = setTimeout(handleTick, nextTick - now);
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
