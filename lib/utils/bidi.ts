export type Direction = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_MARK = '\u200f';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Hebrew, Arabic and the scripts between them. */
const RTL_CHARACTER_PATTERN = /[\u0590-\u08ff]/;
/** Approximates the letters of every script. */
const LETTER_PATTERN = /[a-z\u00c0-\u1fff\u3040-\ud7af]/i;

/** Returns the direction of the first letter of `text`, which the platforms give its paragraph. */
export function getTextDirection(text: string): Direction {
  const firstLetter = LETTER_PATTERN.exec(text)?.[0] ?? '';
  return RTL_CHARACTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Keeps `text` and the rest of a line that runs in `lineDirection` from reordering each other. */
export function isolateText(text: string, lineDirection: Direction): string {
  const isolatedText = FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
  // Android ignores `writingDirection`, so the mark sets it for a line that starts with `text`.
  if (lineDirection === 'rtl') return RIGHT_TO_LEFT_MARK + isolatedText;
  return RTL_CHARACTER_PATTERN.test(text) ? isolatedText : text;
}
