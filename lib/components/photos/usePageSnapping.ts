import { useState } from 'react';

/** Enough for a flick to undo a drag, and too little to skip a page. */
const MOMENTUM_SECONDS = 0.05;

/**
 * Makes a carousel turn one page for a flick, and also for a drag that stops past halfway. Its
 * `page` mode does only the first, and its `nearest` mode only the second.
 */
export function usePageSnapping(initialIndex: number) {
  const [nearestIndex, setNearestIndex] = useState(initialIndex);
  const [startIndex, setStartIndex] = useState<number | null>(null);
  const hasPaged = startIndex !== null;

  const snapProps = {
    snapMode: hasPaged && nearestIndex !== startIndex ? 'nearest' : 'page',
    snapMomentum: MOMENTUM_SECONDS,
    onScrollStart: () => setStartIndex(nearestIndex),
    onProgressChange: (progress: number) => setNearestIndex(Math.round(progress)),
  } as const;

  return { hasPaged, snapProps };
}
