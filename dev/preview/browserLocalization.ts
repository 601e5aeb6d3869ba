import { getDirection, getLanguage } from '@/lib/i18n';
import type { Localization } from '@/lib/services/localization';
import { I18nManager } from 'react-native';

// react-native-web's I18nManager is a stub. The carousel and the swipe rows read this as they load.
I18nManager.isRTL = getDirection() === 'rtl';

export const browserLocalization: Localization = {
  applyLanguage(language) {
    if (language !== getLanguage()) return window.location.reload();
    document.documentElement.lang = language;
    document.documentElement.dir = getDirection();
  },
};
