import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceConnectivity: Connectivity = {
  subscribe(listener) {
    // The reachability check polls a third-party host, and says nothing about our server.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};
