import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/lib/components/ui';

/** The app's typeface lacks their scripts, and a fallback glyph does not inherit its weight. */
const SYSTEM_FONT_LANGUAGES = ['ja', 'ar'];

const FONT_WEIGHTS = {
  heading: '700',
  statement: '700',
  bodyLarge: '400',
  bodyStrong: '600',
  small: '400',
} as const;

export type LanguageTextVariant = keyof typeof FONT_WEIGHTS;

interface LanguageTextProps extends Omit<ComponentProps<typeof Text>, 'style'> {
  language: string;
  variant: LanguageTextVariant;
}

/** Text with the direction, font and screen reader voice of `language`, whatever the app's is. */
export function LanguageText({ language, ...props }: LanguageTextProps) {
  const direction = useTranslation().i18n.dir(language);

  return (
    <Text
      accessibilityLanguage={language}
      style={{
        direction,
        writingDirection: direction,
        ...(SYSTEM_FONT_LANGUAGES.includes(language) && {
          fontFamily: 'System',
          fontWeight: FONT_WEIGHTS[props.variant],
        }),
      }}
      {...props}
    />
  );
}
