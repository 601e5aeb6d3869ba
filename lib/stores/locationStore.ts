import { millisecondsInMinute } from 'date-fns/constants';
import { create } from 'zustand';

import type { Coordinates } from '@/lib/api/schema';
import type { LocationService } from '@/lib/services/location';
import { getDistanceM } from '@/lib/utils/distance';

const FIX_TIMEOUT_MS = 10_000;
/** A failed fix keeps a position up to this age, so that a route survives a tunnel or a building. */
const MAX_POSITION_AGE_MS = 10 * millisecondsInMinute;
/** A smaller movement is within the error of a fix, and must not repeat the search. */
const MIN_MOVEMENT_M = 50;

export type LocationFailure = 'denied' | 'unavailable';

interface LocationState {
  position: Coordinates | null;
  /** Why there is no position. Both are null while the first fix is awaited. */
  failure: LocationFailure | null;
}

export const useLocationStore = create<LocationState>(() => ({ position: null, failure: null }));

let latestAttemptId = 0;
/** Epoch milliseconds. */
let lastFixAt = 0;

function setPosition(position: Coordinates): void {
  lastFixAt = Date.now();
  const previous = useLocationStore.getState().position;
  if (previous && getDistanceM(previous, position) < MIN_MOVEMENT_M) return;
  useLocationStore.setState({ position, failure: null });
}

function setFailure(failure: LocationFailure): void {
  const hasRecentPosition =
    useLocationStore.getState().position !== null && Date.now() - lastFixAt <= MAX_POSITION_AGE_MS;
  if (failure === 'unavailable' && hasRecentPosition) return;
  useLocationStore.setState({ position: null, failure });
}

/** Updates the position without a prompt. A fix that arrives after the timeout still counts. */
export async function refreshLocation(location: LocationService): Promise<void> {
  const attemptId = ++latestAttemptId;
  const failAttempt = (failure: LocationFailure) => {
    if (attemptId === latestAttemptId) setFailure(failure);
  };

  const timer = setTimeout(() => failAttempt('unavailable'), FIX_TIMEOUT_MS);
  try {
    if (await location.hasPermission()) setPosition(await location.getPosition());
    else failAttempt('denied');
  } catch {
    failAttempt('unavailable');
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
