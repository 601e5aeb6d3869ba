import { useAccountStore } from '@/lib/stores/accountStore';
import { useQueueStore } from '@/lib/stores/queueStore';
import { useSyncStore } from '@/lib/stores/syncStore';

import { useIsOnline } from './useIsOnline';

export type SyncStatus =
  'signedOut' | 'expired' | 'offline' | 'queued' | 'failed' | 'refused' | 'syncing' | 'synced';

export function useSyncStatus(): SyncStatus {
  const { user, status } = useAccountStore();
  const isOnline = useIsOnline();
  const { isRunning, hasFailed, refusedIds } = useSyncStore();
  const entries = useQueueStore((state) => state.entries);

  if (status !== 'signedIn') return status;
  if (!isOnline) return entries.some(({ userId }) => userId === user?.id) ? 'queued' : 'offline';
  if (hasFailed) return 'failed';
  if (entries.some(({ id }) => refusedIds.has(id))) return 'refused';
  return isRunning ? 'syncing' : 'synced';
}
