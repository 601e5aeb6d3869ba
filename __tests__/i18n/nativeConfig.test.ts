import { readFileSync } from 'node:fs';

import appJson from '@/app.json';
import { languageValues } from '@/lib/api/schema';

const { locales, plugins } = appJson.expo;
const pluginOptions = Object.fromEntries(plugins.filter(Array.isArray));

const readPermissionTexts = (language) => JSON.parse(readFileSync(locales[language], 'utf8')).ios;

test('the per-app language settings offer every language', () => {
  expect(pluginOptions['expo-localization'].supportedLocales).toEqual(languageValues);
});

test.each(['supportsRTL', 'forcesRTL'])(
  '%s is unset, so that the direction which the app sets survives a restart',
  (option) => {
    expect(pluginOptions['expo-localization']).not.toHaveProperty(option);
  },
);

test("the English permission texts are the plugins' own", () => {
  const pluginTexts = Object.values(pluginOptions)
    .flatMap(Object.entries)
    .filter(([option, text]) => option.endsWith('Permission') && text)
    .map(([, text]) => text);

  expect(Object.values(readPermissionTexts('en'))).toEqual(pluginTexts);
});

test.each(languageValues)('%s has every permission text', (language) => {
  expect(Object.keys(readPermissionTexts(language))).toEqual(
    Object.keys(readPermissionTexts('en')),
  );
});
