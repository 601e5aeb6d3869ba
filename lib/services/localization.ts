import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { Language } from '@/lib/api/schema';
import { getLanguage } from '@/lib/i18n';
import { LANGUAGES } from '@/lib/i18n/languages';

export interface Localization {
  /** Makes the text and the layout direction follow `language`. It may restart the app. */
  applyLanguage(language: Language): void;
}

/**
 * React Native takes the direction from the device's locale, which may be one that the app lacks,
 * and reads it only at start-up. expo-localization's `supportsRTL` must stay unset: it would
 * overwrite these settings on every start, from the device's first language.
 */
export const deviceLocalization: Localization = {
  applyLanguage(language) {
    const isRTL = LANGUAGES[language].direction === 'rtl';
    if (language === getLanguage() && isRTL === I18nManager.isRTL) return;

    I18nManager.allowRTL(isRTL);
    I18nManager.forceRTL(isRTL);
    void reloadAppAsync('The language or its direction changed');
  },
};
