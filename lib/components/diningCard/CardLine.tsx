import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Language } from '@/lib/api/schema';
import type { TextColor } from '@/lib/components/ui';
import { getLanguage } from '@/lib/i18n';
import type { TextVariant } from '@/lib/theme/typography';
import type { StaffLine } from '@/lib/utils/diningCard';

import { LanguageText } from './LanguageText';

interface CardLineProps {
  line: StaffLine;
  language: Language;
  variant: TextVariant;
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
      {language !== getLanguage() && (
        <LanguageText
          language={getLanguage()}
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
