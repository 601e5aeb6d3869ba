// The queue is also a write-ahead log: a change is stored here before the store that shows it, and
// is applied again at start. So the app can be killed between any two writes.
import { randomUUID } from 'expo-crypto';

import type { Favorite, FavoriteTombstone, Preferences } from '@/lib/api/schema';
import type { Visit } from '@/lib/utils/visits';

import { useAccountStore } from './accountStore';
import { createPersistedStore } from './createPersistedStore';

/** The payload of each kind of entry. `ENTRY_SENDERS` says how each is sent. */
export interface EntryPayloads {
  favorite: Favorite;
  favoriteRemoval: FavoriteTombstone;
  preferences: Preferences;
  visit: Visit;
}

export type EntryKind = keyof EntryPayloads;

interface QueueChange<Kind extends EntryKind = EntryKind> {
  kind: Kind;
  /** Names what is changed. A change replaces its user's queued change with the same key. */
  key: string;
  payload: EntryPayloads[Kind];
}

export interface QueueEntry<Kind extends EntryKind = EntryKind> extends QueueChange<Kind> {
  id: string;
  /** The only account that may receive the entry, or null for the next one that signs in. */
  userId: string | null;
}

export const useQueueStore = createPersistedStore<{ entries: QueueEntry[] }>(
  { name: 'sumac.queue', version: 1 },
  { entries: [] },
);

type NewEntry = Omit<QueueEntry, 'id'>;

function appendEntries(newEntries: NewEntry[]): void {
  const getUserKey = ({ userId, key }: NewEntry) => `${userId}:${key}`;
  const replacedKeys = new Set(newEntries.map(getUserKey));
  useQueueStore.setState(({ entries }) => ({
    entries: [
      ...entries.filter((entry) => !replacedKeys.has(getUserKey(entry))),
      // The new id keeps the response to a replaced entry from removing this one.
      ...newEntries.map((entry) => ({ ...entry, id: randomUUID() })),
    ],
  }));
}

/** Queues `change` for the current account, or while signed out for the next one. */
export function enqueueChange<Kind extends EntryKind>(change: QueueChange<Kind>): void {
  const { user, status } = useAccountStore.getState();
  appendEntries([{ ...change, userId: user && status !== 'signedOut' ? user.id : null }]);
}

/** Queues `changes` to existing items in one write, each for the account that its item came from. */
export function enqueueEdits<Kind extends EntryKind>(changes: QueueChange<Kind>[]): void {
  const { user } = useAccountStore.getState();
  const { entries } = useQueueStore.getState();
  const signedOutKeys = new Set(
    entries.filter(({ userId }) => userId === null).map(({ key }) => key),
  );
  appendEntries(
    changes.map((change) => ({
      ...change,
      userId: user && !signedOutKeys.has(change.key) ? user.id : null,
    })),
  );
}

/** Returns the entries that are part of the local copy, oldest first. */
export function getActiveEntries(): QueueEntry[] {
  const { user } = useAccountStore.getState();
  const { entries } = useQueueStore.getState();
  return entries.filter(({ userId }) => userId === null || userId === user?.id);
}

export function getActivePayloads<Kind extends EntryKind>(kind: Kind): EntryPayloads[Kind][] {
  return getActiveEntries()
    .filter((entry): entry is QueueEntry<Kind> => entry.kind === kind)
    .map((entry) => entry.payload);
}

/** Gives the changes that were made while signed out to `userId`. */
export function assignEntries(userId: string): void {
  useQueueStore.setState(({ entries }) => {
    const newKeys = new Set(entries.filter((entry) => entry.userId === null).map(({ key }) => key));
    return {
      entries: entries
        .filter((entry) => entry.userId !== userId || !newKeys.has(entry.key))
        .map((entry) => ({ ...entry, userId: entry.userId ?? userId })),
    };
  });
}

export function removeEntries(predicate: (entry: QueueEntry) => boolean): void {
  useQueueStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => !predicate(entry)),
  }));
}
