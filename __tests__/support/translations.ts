import { RESOURCES } from '../../lib/i18n/locales';

export const PLACEHOLDER_PATTERN = /\{\{(.+?)\}\}/g;

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

/** Lists every text of `language`. The forms of a plural share a `key`. */
export function listTranslations(language) {
  return flattenTexts(RESOURCES[language].translation).map(([path, text]) => {
    const [, key, pluralCategory] = path.match(/^(.+?)(?:_(zero|one|two|few|many|other))?$/);
    const placeholders = [...text.matchAll(PLACEHOLDER_PATTERN)].map(([, name]) => name);
    return { path, key, pluralCategory, text, placeholders };
  });
}
