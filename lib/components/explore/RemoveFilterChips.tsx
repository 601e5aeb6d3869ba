import { useTranslation } from 'react-i18next';

import type { SearchFilter } from '@/lib/api/search';
import { Chip } from '@/lib/components/ui';
import { setActiveDiets, setFilterFlag } from '@/lib/stores/exploreStore';
import { updatePreferences } from '@/lib/stores/preferencesStore';
import { toggleDiet } from '@/lib/utils/diets';
import { listActiveFlags } from '@/lib/utils/searchFilter';

/** One chip for each part of `filter`, which searches again without that part. */
export function RemoveFilterChips({ filter }: { filter: SearchFilter }) {
  const { t } = useTranslation();

  return (
    <>
      {listActiveFlags(filter).map((flag) => (
        <Chip
          key={flag}
          icon="close"
          label={t(`explore.flags.${flag}.clear`)}
          onPress={() => setFilterFlag(flag, false)}
        />
      ))}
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
    </>
  );
}
