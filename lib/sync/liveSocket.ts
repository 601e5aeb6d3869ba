import { resolveServerUrl } from '@/lib/api/client';
import type { LiveClientMessage, LiveServerMessage } from '@/lib/api/schema';
import { endSession, getSessionToken } from '@/lib/stores/accountStore';
import { getBackoffDelayMs } from '@/lib/utils/backoff';

const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps a socket open for the signed-in user's changes. Returns the function that closes it. */
export function openLiveSocket(onMessage: (message: LiveServerMessage) => void): () => void {
  let socket: WebSocket | undefined;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    const sessionToken = getSessionToken();
    if (sessionToken === null) return;
    socket = new WebSocket(resolveServerUrl('/live').replace(/^http/, 'ws'));

    // The token goes in a message, because proxies log URLs.
    socket.onopen = () => {
      const message: LiveClientMessage = { type: 'authenticate', sessionToken };
      socket?.send(JSON.stringify(message));
    };
    socket.onmessage = ({ data }) => {
      retryCount = 0;
      onMessage(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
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
    if (!socket) return;
    socket.onclose = null;
    socket.close();
  };
}
