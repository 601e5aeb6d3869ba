import { onlineManager } from '@tanstack/react-query';

import { listFavorites } from '@/lib/api/favorites';
import { getPreferences } from '@/lib/api/preferences';
import { useTokenStore } from '@/lib/stores/accountStore';
import { receiveFavorites } from '@/lib/stores/favoritesStore';
import { receivePreferences } from '@/lib/stores/preferencesStore';
import { useQueueStore } from '@/lib/stores/queueStore';
import {
  markStale,
  requestFullSync,
  type SyncResource,
  useSyncStore,
} from '@/lib/stores/syncStore';
import { getBackoffDelayMs } from '@/lib/utils/backoff';
import { subscribeToForeground } from '@/lib/utils/foreground';

import { getPendingEntries, sendNextBatch } from './sendQueue';

async function fetchResource(resource: SyncResource, signal: AbortSignal): Promise<void> {
  try {
    if (resource === 'favorites') receiveFavorites(await listFavorites(signal));
    else receivePreferences(await getPreferences(signal));
  } catch (error) {
    markStale(resource);
    throw error;
  }
}

/** Makes one request at a time, so that an older response never overwrites a newer one. */
async function syncUntilIdle(signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const [resource, ...staleResources] = useSyncStore.getState().staleResources;
    if (resource) {
      // Cleared first, so that a change announced during the request causes another fetch.
      useSyncStore.setState({ staleResources });
      await fetchResource(resource, signal);
    } else if (getPendingEntries().length > 0) {
      await sendNextBatch(signal);
    } else {
      return;
    }
  }
}

/** Syncs the local copy with the account until the session ends. Returns the stop function. */
export function startSyncLoop(): () => void {
  const controller = new AbortController();
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runSync(): Promise<void> {
    if (useSyncStore.getState().isRunning || !onlineManager.isOnline()) return;
    clearTimeout(retryTimer);
    useSyncStore.setState({ isRunning: true });
    try {
      await syncUntilIdle(controller.signal);
      retryCount = 0;
    } catch {
      if (controller.signal.aborted) return;
      retryTimer = setTimeout(runSync, getBackoffDelayMs(retryCount++));
    }
    useSyncStore.setState({ isRunning: false, hasFailed: retryCount > 0 });
  }

  useSyncStore.setState(useSyncStore.getInitialState());
  const unsubscribers = [
    useQueueStore.subscribe(runSync),
    useSyncStore.subscribe((state, previousState) => {
      if (state.staleResources !== previousState.staleResources) void runSync();
    }),
    onlineManager.subscribe((isOnline) => isOnline && requestFullSync()),
    subscribeToForeground(requestFullSync),
    // Aborting rejects the request in flight, so its response cannot reach another account's copy.
    useTokenStore.subscribe(({ token }) => token === null && stopLoop()),
  ];

  function stopLoop(): void {
    controller.abort();
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  void runSync();
  return stopLoop;
}
