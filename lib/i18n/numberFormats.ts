// Clock times, addresses and phone numbers arrive in Western digits, so every number uses them.
import type { Language } from '@/lib/api/schema';

/** Arabic with Western digits has the separators of English. */
const NUMBER_LOCALES: Record<Language, string> = {
  en: 'en',
  fr: 'fr',
  ja: 'ja',
  tr: 'tr',
  ar: 'en',
};

const ARABIC_INDIC_SYMBOLS =
  '\u0660\u0661\u0662\u0663\u0664\u0665\u0666\u0667\u0668\u0669\u066b\u066c';
const WESTERN_SYMBOLS = '0123456789.,';

const formatsByKey: Record<string, Intl.NumberFormat> = {};

/** Without `fractionDigits`, the format keeps up to three. */
export function getNumberFormat(language: Language, fractionDigits?: number): Intl.NumberFormat {
  return (formatsByKey[`${language}:${fractionDigits}`] ??= new Intl.NumberFormat(
    NUMBER_LOCALES[language],
    { minimumFractionDigits: fractionDigits ?? 0, maximumFractionDigits: fractionDigits ?? 3 },
  ));
}

/** Converts the digits and separators of `text`, which the device has already formatted. */
export function convertToWesternDigits(text: string): string {
  return Array.from(
    text,
    (character) => WESTERN_SYMBOLS[ARABIC_INDIC_SYMBOLS.indexOf(character)] ?? character,
  ).join('');
}
