import type { TextStyle } from 'react-native';

import type { Language } from '@/lib/api/schema';
import { LANGUAGES, type Script } from '@/lib/i18n/languages';

/** Each weight of the app's typeface is its own family. */
const FONT_FAMILIES = {
  400: 'PlusJakartaSans_400Regular',
  600: 'PlusJakartaSans_600SemiBold',
  700: 'PlusJakartaSans_700Bold',
  800: 'PlusJakartaSans_800ExtraBold',
};

const TEXT_VARIANTS = {
  display: { fontWeight: '800', fontSize: 34, lineHeight: 42 },
  title: { fontWeight: '800', fontSize: 30, lineHeight: 38 },
  heading: { fontWeight: '800', fontSize: 24, lineHeight: 32 },
  statement: { fontWeight: '700', fontSize: 22, lineHeight: 30 },
  subheading: { fontWeight: '700', fontSize: 18, lineHeight: 24 },
  bodyLarge: { fontWeight: '400', fontSize: 18, lineHeight: 28 },
  body: { fontWeight: '400', fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontWeight: '600', fontSize: 16, lineHeight: 24 },
  small: { fontWeight: '400', fontSize: 14, lineHeight: 20 },
  smallStrong: { fontWeight: '600', fontSize: 14, lineHeight: 20 },
  caption: { fontWeight: '400', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontWeight: '600', fontSize: 12, lineHeight: 16 },
} as const;

/** Relative to the font size. Phones clip a glyph that is taller than its line. */
const MIN_LINE_HEIGHTS: Record<Script, number> = { latin: 1.2, japanese: 1.4, arabic: 1.55 };

const MAX_FONT_SCALE = 2;
/** As in both systems' own text styles, headings grow less than body text. */
const MAX_FONT_SIZE = 38;
/** A header that never scrolls must leave room for the content above the keyboard. */
export const MAX_HEADER_SCALE = 1.3;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * The app's typeface has only Latin glyphs, and a fallback glyph does not inherit the weight of a
 * family. Other scripts therefore use the system font.
 */
export function getFontStyle(variant: TextVariant, language: Language): TextStyle {
  const { fontSize, fontWeight } = TEXT_VARIANTS[variant];
  return LANGUAGES[language].script === 'latin'
    ? { fontSize, fontFamily: FONT_FAMILIES[fontWeight] }
    : { fontSize, fontWeight };
}

export function getLineHeight(variant: TextVariant, language: Language): number {
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return Math.max(lineHeight, Math.round(fontSize * MIN_LINE_HEIGHTS[LANGUAGES[language].script]));
}

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TEXT_VARIANTS[variant].fontSize);
}
