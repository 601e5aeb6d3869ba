import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { languageValues } from '@/lib/api/schema';
import { getTextDirection } from '@/lib/utils/bidi';

import { listTranslations, PLACEHOLDER_PATTERN } from '../support/translations';

const ENGLISH_ENTRIES = listTranslations('en');
/** Arabic writes these counts as words. */
const ARABIC_WORD_CATEGORIES = ['one', 'two'];

function listExpectedPaths(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return ENGLISH_ENTRIES.flatMap(({ key, pluralCategory }) =>
    pluralCategory ? pluralCategories.map((category) => `${key}_${category}`) : key,
  );
}

function listExpectedPlaceholders(language, { key, pluralCategory }) {
  const { placeholders } = ENGLISH_ENTRIES.findLast((entry) => entry.key === key);
  const isCountOmitted = language === 'ar' && ARABIC_WORD_CATEGORIES.includes(pluralCategory);
  return placeholders.filter((name) => !(isCountOmitted && name.startsWith('count')));
}

function readSources(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'));
}

/** Returns a pattern for each dotted string literal. A `${}` in it matches within one segment. */
function listKeyPatterns(source) {
  return [...source.matchAll(/['`](\w+\.(?:[\w.]|\$\{.+?\})+)['`]/g)].map(
    ([, literal]) => new RegExp(`^${literal.replace(/\$\{.+?\}/g, '\\w+')}$`),
  );
}

describe.each(languageValues)('%s', (language) => {
  const entries = listTranslations(language);
  const paths = entries.filter(({ text }) => text !== '').map(({ path }) => path);
  const expectedPaths = listExpectedPaths(language);

  test('has every key and plural form', () => {
    expect(expectedPaths.filter((path) => !paths.includes(path))).toEqual([]);
  });

  test('has no extra key or plural form', () => {
    expect(paths.filter((path) => !expectedPaths.includes(path))).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const mismatches = entries.filter(
      (entry) =>
        entry.placeholders.toSorted().join() !==
        listExpectedPlaceholders(language, entry).sort().join(),
    );
    expect(mismatches).toEqual([]);
  });

  test('gives each diet its own name', () => {
    const names = entries.filter(({ key }) => key.startsWith('diets.')).map(({ text }) => text);
    expect(new Set(names).size).toBe(8);
  });
});

test('every English key is used', () => {
  const patterns = ['app', 'lib'].flatMap(readSources).flatMap(listKeyPatterns);
  const keys = ENGLISH_ENTRIES.map(({ key }) => key);

  expect(keys.filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});

test('no Arabic sentence starts with a Latin word, which would make it run left to right', () => {
  const sentences = listTranslations('ar')
    .map(({ text }) => text.replace(PLACEHOLDER_PATTERN, ''))
    .filter((text) => /\p{Script=Arabic}/u.test(text));

  expect(sentences.filter((text) => getTextDirection(text) === 'ltr')).toEqual([]);
});
