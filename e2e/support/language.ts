// Flows name controls in English. For screenshots in another language, those names are looked up in
// the translation files.
import { listTranslations, PLACEHOLDER_PATTERN } from '../../__tests__/support/translations';

export const LANGUAGE = process.env.SCREENSHOT_LANGUAGE ?? 'en';

/** A text without words of its own would match anything. */
const ENGLISH_ENTRIES = listTranslations('en').filter(({ text }) =>
  /\w/.test(text.replace(PLACEHOLDER_PATTERN, '')),
);
const TRANSLATED_ENTRIES = listTranslations(LANGUAGE);
const BIDI_CONTROLS = '[\u200f\u2068\u2069]*';

const escapeText = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&').replace(/\s/g, '\\s');

/** Returns the pattern of `template`, with the result of `getValuePattern` for each placeholder. */
function buildPattern(template, getValuePattern) {
  return template
    .split(PLACEHOLDER_PATTERN)
    .map((part, index) => (index % 2 === 0 ? escapeText(part) : getValuePattern(part)))
    .join('');
}

/** Returns a pattern for `englishText` and its translations, with its values translated in turn. */
function translateWholeText(englishText) {
  const patterns = ENGLISH_ENTRIES.flatMap(({ key, text, placeholders }) => {
    const values = englishText.match(`^${buildPattern(text, () => '(.+)')}$`)?.slice(1);
    if (!values) return [];
    // A plural form that spells out its count would match for any count.
    return TRANSLATED_ENTRIES.filter(
      (entry) => entry.key === key && entry.placeholders.length === values.length,
    ).map((entry) =>
      buildPattern(entry.text, (name) => translateWholeText(values[placeholders.indexOf(name)])),
    );
  });
  return `${BIDI_CONTROLS}(?:${[escapeText(englishText), ...patterns].join('|')})${BIDI_CONTROLS}`;
}

/** Returns a pattern for the translations of the texts that contain `part`, a string or a pattern. */
export function localizePart(part) {
  if (LANGUAGE === 'en') return part;
  const isPattern = part instanceof RegExp;
  const keys = ENGLISH_ENTRIES.filter(({ text }) =>
    isPattern ? part.test(text) : text.includes(part),
  ).map(({ key }) => key);
  const patterns = TRANSLATED_ENTRIES.filter(({ key }) => keys.includes(key)).map(({ text }) =>
    buildPattern(text, () => '.+'),
  );
  return new RegExp([isPattern ? part.source : translateWholeText(part), ...patterns].join('|'));
}

/** Like `localizePart`, except that a string `name` is a whole text. */
export function localizeName(name) {
  if (LANGUAGE === 'en' || name instanceof RegExp) return localizePart(name);
  return new RegExp(`^${translateWholeText(name)}$`);
}
