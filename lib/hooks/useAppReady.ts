import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/lib/services/services';
import { hydrateStores } from '@/lib/stores/hydrateStores';
import { restoreSession } from '@/lib/sync/session';
import { FONT_SOURCES } from '@/lib/theme/fonts';

/** Waits for the fonts and the persisted data, then hides the splash screen. */
export function useAppReady(): boolean {
  const { tokenStorage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && areStoresHydrated;

  useEffect(() => {
    void hydrateStores()
      .then(() => restoreSession(tokenStorage))
      .then(() => setAreStoresHydrated(true));
  }, [tokenStorage]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
