import { useEffect } from 'react';

import { useServices } from '@/lib/services/services';
import { refreshLocation } from '@/lib/stores/locationStore';
import { subscribeToForeground } from '@/lib/utils/foreground';

/** Locates the device at start and on each return to the app, such as from system settings. */
export function useLocationUpdates(): void {
  const { location } = useServices();

  useEffect(() => {
    void refreshLocation(location);
    return subscribeToForeground(() => refreshLocation(location));
  }, [location]);
}
