import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { LiveServerMessage } from '@/lib/api/schema';
import { refreshEntitlement } from '@/lib/queries/entitlementQuery';
import { useIsSignedIn } from '@/lib/stores/accountStore';
import { markStale, requestFullSync } from '@/lib/stores/syncStore';
import { openLiveSocket } from '@/lib/sync/liveSocket';

import { useIsOnline } from './useIsOnline';

function handleMessage({ type }: LiveServerMessage): void {
  switch (type) {
    case 'ready':
    case 'resync':
      refreshEntitlement();
      return requestFullSync();
    case 'entitlement_changed':
      return refreshEntitlement();
    case 'favorites_changed':
      return markStale('favorites');
    case 'preferences_changed':
      return markStale('preferences');
  }
}

/** Listens for the changes of the user's other devices while the app is in the foreground. */
export function useLiveUpdates(): void {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isEnabled = isSignedIn && isOnline && isForeground;

  useEffect(() => (isEnabled ? openLiveSocket(handleMessage) : undefined), [isEnabled]);
}
