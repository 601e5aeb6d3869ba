import { create } from 'zustand';

export type SyncResource = 'preferences' | 'favorites';

const RESOURCES: SyncResource[] = ['preferences', 'favorites'];

interface SyncState {
  /** The resources to fetch, because another device may have changed them. */
  staleResources: SyncResource[];
  /** Queue entries that the server refused. They stay on the device, and sync skips them. */
  refusedIds: ReadonlySet<string>;
  isRunning: boolean;
  /** True from a failed run until a run completes. */
  hasFailed: boolean;
}

/** Not persisted: each session starts by fetching everything and sending every entry. */
export const useSyncStore = create<SyncState>(() => ({
  staleResources: RESOURCES,
  refusedIds: new Set(),
  isRunning: false,
  hasFailed: false,
}));

export function markStale(resource: SyncResource): void {
  useSyncStore.setState(({ staleResources }) => ({
    staleResources: [...new Set([...staleResources, resource])],
  }));
}

export function markRefused(entryIds: string[]): void {
  useSyncStore.setState(({ refusedIds }) => ({
    refusedIds: new Set([...refusedIds, ...entryIds]),
  }));
}

export function clearRefusals(): void {
  useSyncStore.setState({ refusedIds: new Set() });
}

/** Fetches every resource and sends every entry now, without waiting for a pending retry. */
export function requestFullSync(): void {
  clearRefusals();
  RESOURCES.forEach(markStale);
}
