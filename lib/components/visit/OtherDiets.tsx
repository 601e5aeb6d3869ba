import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Diet, dietValues } from '@/lib/api/schema';
import { Button, Chip, Text } from '@/lib/components/ui';
import { DIET_ICONS } from '@/lib/theme/icons';

interface OtherDietsProps {
  listedDiets: Diet[];
  onAdd: (diet: Diet) => void;
}

/** Offers a row for each diet that has none. */
export function OtherDiets({ listedDiets, onAdd }: OtherDietsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const otherDiets = dietValues.filter((diet) => !listedDiets.includes(diet));
  if (otherDiets.length === 0) return null;

  if (!isExpanded && listedDiets.length > 0) {
    return (
      <Button
        variant="text"
        size="medium"
        icon="plus"
        label={t('visit.otherDiets.expand')}
        className="-mx-3 -my-2 self-start"
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <View className="gap-1">
      <Text variant="smallStrong" color="muted">
        {t('visit.otherDiets.title')}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {otherDiets.map((diet) => (
          <Chip
            key={diet}
            label={t(`diets.${diet}`)}
            aria-label={t('visit.otherDiets.add', { diet: t(`diets.${diet}`) })}
            icon={DIET_ICONS[diet]}
            onPress={() => {
              setIsExpanded(false);
              onAdd(diet);
            }}
          />
        ))}
      </View>
    </View>
  );
}
