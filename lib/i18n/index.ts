// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/lib/api/schema';
import { type Direction, isolateText } from '@/lib/utils/bidi';

import { FALLBACK_LANGUAGE, LANGUAGES, selectLanguage } from './languages';
import { RESOURCES } from './locales';
import { getNumberFormat } from './numberFormats';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof RESOURCES.en;
  }
}

export const i18n = createInstance();

export function getLanguage(): Language {
  return i18n.language as Language;
}

export function getDirection(): Direction {
  return LANGUAGES[getLanguage()].direction;
}

void i18n.use(initReactI18next).init({
  lng: selectLanguage(getLocales()),
  fallbackLng: FALLBACK_LANGUAGE,
  resources: RESOURCES,
  // React renders values as text, so they need no HTML escaping, only bidirectional isolation.
  interpolation: { escape: (value) => isolateText(value, getDirection()) },
});

// Replaces the built-in format, whose Arabic digits depend on the version of the OS.
i18n.services.formatter?.add('number', (value) => getNumberFormat(getLanguage()).format(value));
