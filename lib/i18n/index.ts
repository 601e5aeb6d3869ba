// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ar } from './locales/ar';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { ja } from './locales/ja';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {
    en: { translation: en },
    fr: { translation: fr },
    ja: { translation: ja },
    tr: { translation: tr },
    ar: { translation: ar },
  },
  // React renders values as text, so escaping them would show the entities.
  interpolation: { escapeValue: false },
});
