import { useLocationUpdates } from '@/lib/hooks/useLocationUpdates';

/** Runs the work that goes on behind every screen. Mounted once the persisted data is loaded. */
export function BackgroundTasks() {
  useLocationUpdates();
  return null;
}
