import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextColor } from '@/lib/components/ui';
import type { Language } from '@/lib/i18n/languages';
import type { StaffLine } from '@/lib/utils/diningCard';

import { LanguageText, type LanguageTextVariant } from './LanguageText';

interface CardLineProps {
  line: StaffLine;
  language: Language;
  variant: LanguageTextVariant;
  color?: TextColor;
}

/** One sentence in the staff's `language`, above the same in the user's if that differs. */
export function CardLine({ line, language, variant, color }: CardLineProps) {
  const { t, i18n } = useTranslation();
  const key = `diningCard.staff.${line}` as const;
  // React Native mirrors `right` in right-to-left text, so it always means the end of the line.
  const userAlignment = i18n.dir(language) === i18n.dir() ? undefined : 'text-right';

  return (
    <View className="gap-0.5">
      <LanguageText language={language} variant={variant} color={color}>
        {t(key, { lng: language })}
      </LanguageText>
      {language !== i18n.language && (
        <LanguageText
          language={i18n.language}
          variant="small"
          color={color === 'white' ? 'white' : 'muted'}
          className={userAlignment}
        >
          {t(key)}
        </LanguageText>
      )}
    </View>
  );
}
