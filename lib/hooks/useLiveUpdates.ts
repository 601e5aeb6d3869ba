import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { refreshEntitlement } from '@/lib/queries/entitlementQuery';
import { applyPlaceChange, refreshPlaces } from '@/lib/queries/placeChanges';
import { useIsSignedIn } from '@/lib/stores/accountStore';
import { markStale, requestFullSync } from '@/lib/stores/syncStore';
import { type LiveMessage, openLiveSocket } from '@/lib/sync/liveSocket';

import { useIsOnline } from './useIsOnline';

function handleMessage(message: LiveMessage): void {
  switch (message.type) {
    case 'place_changed': {
      const { placeId, dietTags, dinerRating, dinerRatingCount } = message;
      return applyPlaceChange(placeId, { dietTags, dinerRating, dinerRatingCount });
    }
    case 'ready':
    case 'resync':
      if (message.type === 'resync') refreshPlaces();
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

/** Listens for other diners' votes and the user's other devices while the app is in the foreground. */
export function useLiveUpdates(): void {
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isEnabled = isOnline && isForeground;
  const hasOpenedRef = useRef(false);

  // A socket authenticates when it opens, so signing in or out replaces it.
  useEffect(() => {
    if (!isEnabled) return;
    return openLiveSocket({
      onMessage: handleMessage,
      onOpen() {
        // The server does not replay the changes made between two sockets.
        if (hasOpenedRef.current) refreshPlaces();
        hasOpenedRef.current = true;
      },
    });
  }, [isEnabled, isSignedIn]);
}
