import { useTranslation } from 'react-i18next';

import { cuisineValues } from '@/lib/api/schema';
import { CuisineOption } from '@/lib/components/explore/CuisineOption';
import { BottomScrollView, Sheet } from '@/lib/components/ui';
import { updatePreferences, usePreferencesStore } from '@/lib/stores/preferencesStore';
import { goBack } from '@/lib/utils/navigation';

export default function CuisineSheet() {
  const { t, i18n } = useTranslation();
  const selectedCuisine = usePreferencesStore((state) => state.cuisineFilter);
  const cuisineOptions = cuisineValues
    .map((cuisine) => ({ cuisine, label: t(`cuisines.${cuisine}`) }))
    .sort((first, second) => first.label.localeCompare(second.label, i18n.language));
  const options = [{ cuisine: null, label: t('explore.cuisine.all') }, ...cuisineOptions];

  return (
    <Sheet title={t('explore.cuisine.title')}>
      <BottomScrollView
        role="radiogroup"
        contentContainerClassName="flex-row flex-wrap gap-2 px-gutter pt-1"
      >
        {options.map(({ cuisine, label }) => (
          <CuisineOption
            key={label}
            cuisine={cuisine}
            label={label}
            isSelected={cuisine === selectedCuisine}
            onPress={() => {
              updatePreferences({ cuisineFilter: cuisine });
              goBack();
            }}
          />
        ))}
      </BottomScrollView>
    </Sheet>
  );
}
