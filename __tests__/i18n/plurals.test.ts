// Hermes has no Intl.PluralRules, so these tests load the app's modules without it.
delete Intl.PluralRules;

const { i18n } = jest.requireActual('@/lib/i18n');
const { normalizeText } = jest.requireActual('../support/language');

test.each([
  ['ar', 0, '0 مكان'],
  ['ar', 1, 'مكان واحد'],
  ['ar', 2, 'مكانان'],
  ['ar', 3, '3 أماكن'],
  ['ar', 11, '11 مكانًا'],
  ['ar', 100, '100 مكان'],
  ['ar', 103, '103 أماكن'],
  ['fr', 0, '0 lieu'],
  ['fr', 2, '2 lieux'],
  ['ja', 1, '1件'],
  ['en', 0, '0 places'],
])('in %s, %d places read %p', async (language, count, expectedText) => {
  await i18n.changeLanguage(language);
  expect(normalizeText(i18n.t('favorites.count', { count }))).toBe(expectedText);
});
