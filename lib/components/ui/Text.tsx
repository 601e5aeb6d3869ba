import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Language } from '@/lib/api/schema';
import { getLanguage } from '@/lib/i18n';
import {
  getFontStyle,
  getLineHeight,
  getMaxFontScale,
  type TextVariant,
} from '@/lib/theme/typography';

// In a right-to-left layout React Native mirrors `left`, but on iOS not the default alignment.
const getTextClasses = cva('text-left', {
  variants: {
    color: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      white: 'text-white',
    },
  },
  defaultVariants: { color: 'foreground' },
});

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  variant?: TextVariant;
  /** Selects the font. The default is the app's language. */
  language?: Language;
}

export type TextColor = NonNullable<TextProps['color']>;

/** iOS names a button after all the text in it, hidden or not, and ignores an empty label. */
export const UNSPOKEN_TEXT_PROPS = { 'aria-hidden': true, 'aria-label': ' ' };

export function Text({
  variant = 'body',
  language = getLanguage(),
  color,
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      className={getTextClasses({ color, className })}
      style={[
        getFontStyle(variant, language),
        { lineHeight: getLineHeight(variant, language) },
        style,
      ]}
      {...props}
    />
  );
}
