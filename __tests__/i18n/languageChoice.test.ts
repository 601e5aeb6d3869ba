import { selectLanguage } from '@/lib/i18n/languages';

test.each([
  [['fr', 'en'], 'fr'],
  [['en', 'ar'], 'en'],
  [['de', 'tr', 'en'], 'tr'],
  [['fa', 'ar'], 'ar'],
  [[null, 'ja'], 'ja'],
  [['he'], 'en'],
])('a device that prefers %j gets %s', (languageCodes, expectedLanguage) => {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  expect(selectLanguage(locales)).toBe(expectedLanguage);
});
