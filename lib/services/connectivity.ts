import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import { subscribeToForeground } from '@/lib/utils/foreground';

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    // The reachability check polls a third-party host, and does not test our server.
    configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetwork = addEventListener((state) =>
      listener(state.isConnected !== false),
    );
    // iOS reports no change that happened while the app was in the background.
    const unsubscribeFromForeground = subscribeToForeground(() => void refresh());
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromForeground();
    };
  },
};
