import { useAccountSync } from '@/lib/hooks/useAccountSync';
import { useEntitlementSync } from '@/lib/hooks/useEntitlementSync';
import { useLiveUpdates } from '@/lib/hooks/useLiveUpdates';
import { useLocationUpdates } from '@/lib/hooks/useLocationUpdates';
import { useSavedPlaceDownloads } from '@/lib/hooks/useSavedPlaceDownloads';
import { useTieredCache } from '@/lib/hooks/useTieredCache';

/** Runs the tasks that belong to no screen. Mounted once the persisted data is loaded. */
export function BackgroundTasks() {
  useLocationUpdates();
  useAccountSync();
  useEntitlementSync();
  useTieredCache();
  useLiveUpdates();
  useSavedPlaceDownloads();
  return null;
}
