import type { Connectivity } from '@/lib/services/connectivity';

/**
 * Starts online whatever `navigator.onLine` says, because the dev server is reachable without a
 * network. The `dev.isOffline` key keeps an offline state across a reload.
 */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const handleEvent = (event: Event) => {
      const isOnline = event.type === 'online';
      sessionStorage.setItem('dev.isOffline', String(!isOnline));
      listener(isOnline);
    };

    listener(sessionStorage.getItem('dev.isOffline') !== 'true');
    const controller = new AbortController();
    window.addEventListener('online', handleEvent, { signal: controller.signal });
    window.addEventListener('offline', handleEvent, { signal: controller.signal });
    return () => controller.abort();
  },
};
