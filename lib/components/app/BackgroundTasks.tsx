import { useAccountSync } from '@/lib/hooks/useAccountSync';
import { useLiveUpdates } from '@/lib/hooks/useLiveUpdates';
import { useLocationUpdates } from '@/lib/hooks/useLocationUpdates';
import { useSavedPlaceDownloads } from '@/lib/hooks/useSavedPlaceDownloads';

/** Runs the work that goes on behind every screen. Mounted once the persisted data is loaded. */
export function BackgroundTasks() {
  useLocationUpdates();
  useAccountSync();
  useLiveUpdates();
  useSavedPlaceDownloads();
  return null;
}
