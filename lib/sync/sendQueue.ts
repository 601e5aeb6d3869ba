import { isRefusal } from '@/lib/api/errors';
import {
  type EntryKind,
  getActiveEntries,
  type QueueEntry,
  removeEntries,
} from '@/lib/stores/queueStore';
import { markRefused, useSyncStore } from '@/lib/stores/syncStore';

import { ENTRY_SENDERS } from './entrySenders';

/** Returns the entries that are waiting to be sent, oldest first. */
export function getPendingEntries(): QueueEntry[] {
  const { refusedIds } = useSyncStore.getState();
  return getActiveEntries().filter(({ id }) => !refusedIds.has(id));
}

/** Sends the oldest pending entry with the next ones of its kind. Throws if a retry can succeed. */
export async function sendNextBatch(signal: AbortSignal): Promise<void> {
  const entries = getPendingEntries();
  if (!entries[0]) return;
  const { kind } = entries[0];
  const batch = entries.filter((entry) => entry.kind === kind);
  await sendBatch(kind, batch.slice(0, ENTRY_SENDERS[kind].maxBatchSize), signal);
}

async function sendBatch<Kind extends EntryKind>(
  kind: Kind,
  batch: QueueEntry<Kind>[],
  signal: AbortSignal,
): Promise<void> {
  const payloads = batch.map((entry) => entry.payload);
  try {
    recordBatchResult(batch, await ENTRY_SENDERS[kind].send(payloads, signal));
  } catch (error) {
    if (!isRefusal(error)) throw error;
    if (batch.length === 1) return recordBatchResult(batch, payloads);

    // Bisecting isolates the refused entry, so that it does not block the others.
    const middleIndex = Math.ceil(batch.length / 2);
    await sendBatch(kind, batch.slice(0, middleIndex), signal);
    await sendBatch(kind, batch.slice(middleIndex), signal);
  }
}

function recordBatchResult(batch: QueueEntry[], refusedPayloads: QueueEntry['payload'][]): void {
  const isRefused = (entry: QueueEntry) => refusedPayloads.includes(entry.payload);
  const acceptedIds = new Set(batch.filter((entry) => !isRefused(entry)).map(({ id }) => id));
  markRefused(batch.filter(isRefused).map(({ id }) => id));
  removeEntries(({ id }) => acceptedIds.has(id));
}
