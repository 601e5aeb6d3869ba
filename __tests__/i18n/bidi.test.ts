import '../support/language';

import { i18n } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/format';
import { getTextDirection } from '@/lib/utils/bidi';

test('a Latin name is isolated inside an Arabic sentence', async () => {
  await i18n.changeLanguage('ar');
  expect(i18n.t('favorites.removed', { name: '5 Guys!' })).toContain('\u20685 Guys!\u2069');
});

test('an Arabic line that starts with a Latin address still runs right to left', async () => {
  await i18n.changeLanguage('ar');
  expect(joinFacts(['18 Rue des Tilleuls', 'لبناني'])).toMatch(/^\u200f\u206818 Rue/);
});

test('only the Arabic fact of an English line is isolated', () => {
  expect(joinFacts(['Lebanese', 'دبي', '240 m'])).toBe('Lebanese · \u2068دبي\u2069 · 240 m');
});

test('a name is inserted as plain text', () => {
  const name = "<Tom & Jerry's> {{name}} $t(common.back)";
  expect(i18n.t('favorites.removed', { name })).toBe(`Removed ${name}`);
});

test.each([
  ['10/10, best فلافل in town', 'ltr'],
  ['10/10 أفضل Falafel', 'rtl'],
  ['"מעולה"', 'rtl'],
  ['おいしい حلال', 'ltr'],
  ['5/5', 'ltr'],
])('%p runs %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
