import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Chip, EmptyState } from '@/lib/components/ui';
import { formatDistance } from '@/lib/i18n/format';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { setActiveDiets } from '@/lib/stores/exploreStore';
import { updatePreferences, usePreferencesStore } from '@/lib/stores/preferencesStore';
import { toggleDiet } from '@/lib/utils/diets';

export function NoMatchesState({ search }: { search: CompletedSearch }) {
  const { t } = useTranslation();
  const units = usePreferencesStore((state) => state.units);
  const { filter, radiusM } = search;

  return (
    <EmptyState
      icon="silverware-fork-knife"
      title={t('explore.empty.title')}
      message={t('explore.empty.message', { radius: formatDistance(radiusM, units) })}
    >
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {filter.cuisine && (
          <Chip
            icon="earth"
            label={t('explore.empty.clearCuisine')}
            onPress={() => updatePreferences({ cuisineFilter: null })}
          />
        )}
        {filter.diets.map((diet) => (
          <Chip
            key={diet}
            icon="close"
            label={t('explore.empty.removeDiet', { diet: t(`diets.${diet}`) })}
            onPress={() => setActiveDiets(toggleDiet(filter.diets, diet))}
          />
        ))}
      </View>
      <Button
        variant="text"
        label={t('explore.empty.changeArea')}
        onPress={() => router.navigate('/city-search')}
      />
    </EmptyState>
  );
}
