import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Diet, Language } from '@/lib/api/schema';
import { GradientFill, Icon } from '@/lib/components/ui';
import { getLanguage } from '@/lib/i18n';
import { DIET_ICONS } from '@/lib/theme/icons';
import { listCardDiets } from '@/lib/utils/diningCard';

import { CardLine } from './CardLine';
import { LanguageText } from './LanguageText';

export function CardHeader({ diets, language }: { diets: Diet[]; language: Language }) {
  return (
    <View>
      <GradientFill />
      <View className="gap-3 p-5">
        <CardLine line="greeting" language={language} variant="heading" color="white" />
        <CardLine line="introduction" language={language} variant="bodyStrong" color="white" />
        <View className="flex-row flex-wrap gap-2">
          {listCardDiets(diets).map((diet) => (
            <DietLabel key={diet} diet={diet} language={language} />
          ))}
        </View>
      </View>
    </View>
  );
}

function DietLabel({ diet, language }: { diet: Diet; language: Language }) {
  const { t } = useTranslation();
  const staffName = t(`diningCard.staff.diets.${diet}`, { lng: language });
  const userName = t(`diningCard.staff.diets.${diet}`);

  return (
    <View className="max-w-full flex-row items-center gap-2 rounded-xl bg-card px-2.5 py-1.5">
      <Icon name={DIET_ICONS[diet]} color="accent" />
      <View className="shrink items-start">
        <LanguageText language={language} variant="bodyStrong">
          {staffName}
        </LanguageText>
        {userName !== staffName && (
          <LanguageText language={getLanguage()} variant="small" color="muted">
            {userName}
          </LanguageText>
        )}
      </View>
    </View>
  );
}
