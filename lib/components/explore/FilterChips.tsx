import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FindChip } from '@/lib/components/find/FindChip';
import { Chip, ChipRow } from '@/lib/components/ui';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';
import { CUISINE_STYLES } from '@/lib/theme/cuisineStyles';

export function FilterChips({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const cuisine = usePreferencesStore((state) => state.cuisineFilter);

  return (
    <ChipRow>
      <FindChip disabled={disabled} />
      <Chip
        variant="outlined"
        label={cuisine ? t(`cuisines.${cuisine}`) : t('explore.cuisine.all')}
        icon={cuisine ? CUISINE_STYLES[cuisine].icon : 'earth'}
        trailingIcon="chevron-down"
        isSelected={cuisine !== null}
        disabled={disabled}
        onPress={() => router.navigate('/cuisine')}
      />
    </ChipRow>
  );
}
