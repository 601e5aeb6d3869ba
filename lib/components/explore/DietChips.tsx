import { useTranslation } from 'react-i18next';

import { dietValues } from '@/lib/api/schema';
import { setActiveDiets, useActiveDiets } from '@/lib/stores/exploreStore';
import { useSavedDiets } from '@/lib/stores/preferencesStore';
import { DIET_ICONS } from '@/lib/theme/icons';
import { moveToFront } from '@/lib/utils/arrays';
import { toggleDiet } from '@/lib/utils/diets';

import { PinnedChipRow } from './PinnedChipRow';

/** A saved diet that is switched off stays beside the active ones. */
export function DietChips({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const savedDiets = useSavedDiets();
  const activeDiets = useActiveDiets();

  return (
    <PinnedChipRow
      chips={moveToFront(dietValues, (diet) => savedDiets.includes(diet)).map((diet) => ({
        role: 'checkbox',
        label: t(`diets.${diet}`),
        icon: DIET_ICONS[diet],
        isSelected: activeDiets.includes(diet),
        disabled,
        onPress: () => setActiveDiets(toggleDiet(activeDiets, diet)),
      }))}
    />
  );
}
