import type { ComponentProps } from 'react';

import type { Language } from '@/lib/api/schema';
import { Text } from '@/lib/components/ui';
import { LANGUAGES } from '@/lib/i18n/languages';

interface LanguageTextProps extends Omit<ComponentProps<typeof Text>, 'style'> {
  language: Language;
}

/** Text with the direction, font and screen reader voice of `language`, whatever the app's is. */
export function LanguageText(props: LanguageTextProps) {
  const { direction } = LANGUAGES[props.language];

  return (
    <Text
      accessibilityLanguage={props.language}
      style={{ direction, writingDirection: direction }}
      {...props}
    />
  );
}
