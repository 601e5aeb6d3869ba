import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { hydrateStores } from '@/lib/stores/hydrateStores';
import { FONT_SOURCES } from '@/lib/theme/fonts';

/** Waits for the fonts and the persisted data, then hides the splash screen. */
export function useAppReady(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  const isRestoringQueries = useIsRestoring();
  const isReady =
    (areFontsLoaded || fontError !== null) && areStoresHydrated && !isRestoringQueries;

  useEffect(() => {
    void hydrateStores().then(() => setAreStoresHydrated(true));
  }, []);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
