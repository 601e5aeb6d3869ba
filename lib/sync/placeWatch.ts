import type { WatchPlacesMessage } from '@/lib/api/schema';
import { getWatchedPlaceIds, useWatchedPlacesStore } from '@/lib/stores/watchedPlacesStore';

/** The cards that mount together, or scroll past, share one message. */
const DEBOUNCE_MS = 100;

/** Keeps an open `socket` subscribed to the places on screen. Returns the stop function. */
export function startPlaceWatch(socket: WebSocket): () => void {
  let sentIds: string[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendWatchedIds(): void {
    const placeIds = getWatchedPlaceIds();
    if (placeIds.join() === sentIds.join()) return;
    sentIds = placeIds;
    const message: WatchPlacesMessage = { type: 'watch_places', placeIds };
    socket.send(JSON.stringify(message));
  }

  sendWatchedIds();
  const unsubscribe = useWatchedPlacesStore.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(sendWatchedIds, DEBOUNCE_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
