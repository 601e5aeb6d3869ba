export const LANGUAGE_CODES = ['en', 'fr', 'ja', 'tr', 'ar'] as const;

export type Language = (typeof LANGUAGE_CODES)[number];

/** Each name is in its own language, and is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  ja: '日本語',
  tr: 'Türkçe',
  ar: 'العربية',
};
