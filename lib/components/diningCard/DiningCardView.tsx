import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { type Diet, languageValues } from '@/lib/api/schema';
import { Banner, SegmentedControl } from '@/lib/components/ui';
import { getLanguage } from '@/lib/i18n';
import { FALLBACK_LANGUAGE, LANGUAGES } from '@/lib/i18n/languages';
import { findCountryLanguage } from '@/lib/utils/countryLanguage';

import { DiningCard } from './DiningCard';

const LANGUAGE_SEGMENTS = languageValues.map((value) => ({ value, label: LANGUAGES[value].name }));

interface DiningCardViewProps {
  diets: Diet[];
  /** Selects the initial language. When undefined, that is the app's language. */
  countryCode: string | undefined;
}

export function DiningCardView({ diets, countryCode }: DiningCardViewProps) {
  const { t } = useTranslation();
  const initialLanguage =
    countryCode === undefined ? getLanguage() : findCountryLanguage(countryCode);
  const [language, setLanguage] = useState(initialLanguage ?? FALLBACK_LANGUAGE);

  return (
    <>
      <ScrollView persistentScrollbar contentContainerClassName="gap-3 px-3 pb-4">
        {!initialLanguage && language === FALLBACK_LANGUAGE && (
          <Banner icon="translate" tone="accent" title={t('diningCard.fallback')} />
        )}
        <DiningCard diets={diets} language={language} />
      </ScrollView>
      <View className="border-t border-border px-3 py-2">
        <SegmentedControl
          isDense
          canWrap
          label={t('diningCard.language')}
          segments={LANGUAGE_SEGMENTS}
          value={language}
          onChange={setLanguage}
        />
      </View>
    </>
  );
}
