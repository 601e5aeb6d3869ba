import { applyQueuedFavorites, useFavoritesStore } from '@/lib/stores/favoritesStore';
import { setLastSearch } from '@/lib/stores/lastSearchStore';
import { receivePreferences, usePreferencesStore } from '@/lib/stores/preferencesStore';
import { getActivePayloads } from '@/lib/stores/queueStore';
import { pruneSavedPlaces } from '@/lib/stores/savedPlacesStore';

/** Brings the stores in line with the queue, after a start or a change of account. */
export function replayQueue(): void {
  getActivePayloads('preferences').forEach(receivePreferences);
  applyQueuedFavorites();
  pruneSavedPlaces();
}

/** Deletes the favorites and preferences. `replayQueue` restores those that are still queued. */
export function clearLocalCopy(): void {
  useFavoritesStore.setState(useFavoritesStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  // Its filter holds the account's diets.
  setLastSearch(null);
}
