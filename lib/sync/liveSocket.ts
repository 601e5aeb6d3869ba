import { resolveServerUrl } from '@/lib/api/client';
import type { LiveClientMessage, LiveServerMessage, PlaceChangedMessage } from '@/lib/api/schema';
import { endSession, getSessionToken } from '@/lib/stores/accountStore';
import { getBackoffDelayMs } from '@/lib/utils/backoff';

import { startPlaceWatch } from './placeWatch';

const UNAUTHORIZED_CLOSE_CODE = 4401;

export type LiveMessage = LiveServerMessage | PlaceChangedMessage;

interface SocketListeners {
  onOpen: () => void;
  onMessage: (message: LiveMessage) => void;
}

/**
 * Keeps a socket open for changes to the watched places, and to the user's data if they are signed
 * in. Returns the function that closes it.
 */
export function openLiveSocket({ onOpen, onMessage }: SocketListeners): () => void {
  let socket: WebSocket;
  let stopPlaceWatch: (() => void) | undefined;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    const sessionToken = getSessionToken();
    socket = new WebSocket(resolveServerUrl('/live').replace(/^http/, 'ws'));

    socket.onopen = () => {
      onOpen();
      stopPlaceWatch = startPlaceWatch(socket);
      if (sessionToken === null) return;
      // The token goes in a message, because proxies log URLs.
      const message: LiveClientMessage = { type: 'authenticate', sessionToken };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = ({ data }) => {
      retryCount = 0;
      onMessage(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      stopPlaceWatch?.();
      if (code === UNAUTHORIZED_CLOSE_CODE && sessionToken === getSessionToken()) {
        endSession('expired');
      } else {
        retryTimer = setTimeout(connectSocket, getBackoffDelayMs(retryCount++));
      }
    };
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    stopPlaceWatch?.();
    socket.onopen = null;
    socket.onclose = null;
    socket.close();
  };
}
