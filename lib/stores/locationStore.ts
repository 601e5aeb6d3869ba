import { create } from 'zustand';

import type { Coordinates } from '@/lib/api/schema';
import type { LocationService } from '@/lib/services/location';
import { getDistanceM } from '@/lib/utils/distance';

const FIX_TIMEOUT_MS = 10_000;
/** A smaller movement is mostly noise, and would repeat the search for nothing. */
const MIN_MOVEMENT_M = 50;

export type LocationFailure = 'denied' | 'unavailable';

interface LocationState {
  position: Coordinates | null;
  /** Why there is no position. Both are null while the first fix is awaited. */
  failure: LocationFailure | null;
}

export const useLocationStore = create<LocationState>(() => ({ position: null, failure: null }));

let latestAttemptId = 0;

function setPosition(position: Coordinates): void {
  const previous = useLocationStore.getState().position;
  if (previous && getDistanceM(previous, position) < MIN_MOVEMENT_M) return;
  useLocationStore.setState({ position, failure: null });
}

/** Updates the position without a prompt. A fix that arrives after the timeout still counts. */
export async function refreshLocation(location: LocationService): Promise<void> {
  const attemptId = ++latestAttemptId;
  const setFailure = (failure: LocationFailure) => {
    if (attemptId === latestAttemptId) useLocationStore.setState({ position: null, failure });
  };

  const timer = setTimeout(() => setFailure('unavailable'), FIX_TIMEOUT_MS);
  try {
    if (await location.hasPermission()) setPosition(await location.getPosition());
    else setFailure('denied');
  } catch {
    setFailure('unavailable');
  } finally {
    clearTimeout(timer);
  }
}

/** Asks for permission where that is still possible, then updates the position. */
export async function requestLocation(location: LocationService): Promise<void> {
  useLocationStore.setState({ failure: null });
  await location.requestPermission();
  await refreshLocation(location);
}
