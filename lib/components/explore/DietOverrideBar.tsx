import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/lib/components/ui';
import { resetActiveDiets, useExploreStore } from '@/lib/stores/exploreStore';
import { updatePreferences } from '@/lib/stores/preferencesStore';

/** Shown while the diet chips differ from the saved diets. */
export function DietOverrideBar() {
  const { t } = useTranslation();
  const diets = useExploreStore((state) => state.dietOverride);
  if (!diets) return null;

  return (
    <View className="mx-gutter my-1 flex-row flex-wrap justify-between rounded-xl border border-border bg-accent-tint">
      <Button
        variant="text"
        size="medium"
        label={t('explore.dietOverride.save')}
        onPress={() => updatePreferences({ diets })}
      />
      <Button
        variant="text"
        size="medium"
        label={t('explore.dietOverride.reset')}
        onPress={resetActiveDiets}
      />
    </View>
  );
}
