import { useLocales } from 'expo-localization';
import { useEffect } from 'react';

import { selectLanguage } from '@/lib/i18n/languages';
import { useServices } from '@/lib/services/services';

/** Applies the device's language at start-up, and when Android changes it under a running app. */
export function useDeviceLanguage(): void {
  const { localization } = useServices();
  const language = selectLanguage(useLocales());

  useEffect(() => {
    localization.applyLanguage(language);
  }, [localization, language]);
}
