import { getErrorCode } from '@/lib/api/errors';
import { deleteFavorite, listFavorites, putFavorites } from '@/lib/api/favorites';
import { putPreferences } from '@/lib/api/preferences';
import type { Favorite, FavoriteTombstone, Preferences } from '@/lib/api/schema';
import { receiveFavorites } from '@/lib/stores/favoritesStore';
import { receivePreferences } from '@/lib/stores/preferencesStore';
import type { EntryKind, EntryPayloads } from '@/lib/stores/queueStore';
import { clearRefusals } from '@/lib/stores/syncStore';
import { findExcessFavorites } from '@/lib/utils/favoriteVersions';

import { sendVisits } from './sendVisits';

interface EntrySender<Payload> {
  maxBatchSize: number;
  /**
   * Sends `payloads`, stores the response, and returns the payloads that the server has no capacity
   * for. A lost response causes a second call, so the request must be idempotent.
   */
  send(payloads: Payload[], signal: AbortSignal): Promise<Payload[]>;
}

export const ENTRY_SENDERS: { [Kind in EntryKind]: EntrySender<EntryPayloads[Kind]> } = {
  favorite: { maxBatchSize: 500, send: sendFavorites },
  favoriteRemoval: { maxBatchSize: 1, send: sendFavoriteRemovals },
  preferences: { maxBatchSize: 1, send: sendPreferences },
  visit: { maxBatchSize: 1, send: sendVisits },
};

async function sendFavorites(favorites: Favorite[], signal: AbortSignal): Promise<Favorite[]> {
  try {
    receiveFavorites(await putFavorites(favorites, signal));
    return [];
  } catch (error) {
    if (getErrorCode(error) !== 'favorite_limit_reached') throw error;
  }

  // The server stored nothing of the batch, so the part that fits is sent again.
  const excess = findExcessFavorites(favorites, (await listFavorites(signal)).favorites);
  const storableFavorites = favorites.filter((favorite) => !excess.includes(favorite));
  if (storableFavorites.length > 0) receiveFavorites(await putFavorites(storableFavorites, signal));
  return excess;
}

async function sendFavoriteRemovals(tombstones: FavoriteTombstone[], signal: AbortSignal) {
  for (const tombstone of tombstones) receiveFavorites(await deleteFavorite(tombstone, signal));
  // A favorite that exceeded the account's limit may fit now.
  clearRefusals();
  return [];
}

async function sendPreferences(changes: Preferences[], signal: AbortSignal) {
  for (const change of changes) receivePreferences(await putPreferences(change, signal));
  return [];
}
