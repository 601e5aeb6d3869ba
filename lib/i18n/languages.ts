import type { Locale } from 'expo-localization';

import { type Language, languageValues } from '@/lib/api/schema';
import type { Direction } from '@/lib/utils/bidi';

export const FALLBACK_LANGUAGE: Language = 'en';

export type Script = 'latin' | 'japanese' | 'arabic';

interface LanguageInfo {
  /** In the language itself, and never translated. */
  name: string;
  script: Script;
  direction: Direction;
}

export const LANGUAGES: Record<Language, LanguageInfo> = {
  en: { name: 'English', script: 'latin', direction: 'ltr' },
  fr: { name: 'Français', script: 'latin', direction: 'ltr' },
  ja: { name: '日本語', script: 'japanese', direction: 'ltr' },
  tr: { name: 'Türkçe', script: 'latin', direction: 'ltr' },
  ar: { name: 'العربية', script: 'arabic', direction: 'rtl' },
};

function isLanguage(code: string | null): code is Language {
  return languageValues.some((language) => language === code);
}

/** Returns the first supported language of `locales`, which are in the user's order. */
export function selectLanguage(locales: Locale[]): Language {
  return locales.map(({ languageCode }) => languageCode).find(isLanguage) ?? FALLBACK_LANGUAGE;
}
