import { useTranslation } from 'react-i18next';

import { dietValues } from '@/lib/api/schema';
import { Chip, ChipRow } from '@/lib/components/ui';
import { setActiveDiets, useActiveDiets } from '@/lib/stores/exploreStore';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';
import { DIET_ICONS } from '@/lib/theme/icons';
import { moveToFront } from '@/lib/utils/arrays';
import { toggleDiet } from '@/lib/utils/diets';

/** The saved diets come first. A tap does not reorder the row, so no chip moves under the finger. */
export function DietChips({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const savedDiets = usePreferencesStore((state) => state.diets);
  const activeDiets = useActiveDiets();

  return (
    // The key scrolls the row back to its start when the saved diets change.
    <ChipRow key={savedDiets.join()}>
      {moveToFront(dietValues, (diet) => savedDiets.includes(diet)).map((diet) => (
        <Chip
          key={diet}
          role="checkbox"
          label={t(`diets.${diet}`)}
          icon={DIET_ICONS[diet]}
          isSelected={activeDiets.includes(diet)}
          disabled={disabled}
          onPress={() => setActiveDiets(toggleDiet(activeDiets, diet))}
        />
      ))}
    </ChipRow>
  );
}
