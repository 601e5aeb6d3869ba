import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WiderRadiusButton } from '@/lib/components/premium/searchUpsells';
import { Button, EmptyState } from '@/lib/components/ui';
import { formatDistance } from '@/lib/i18n/format';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';

import { RemoveFilterChips } from './RemoveFilterChips';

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
      <WiderRadiusButton search={search} />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <RemoveFilterChips filter={filter} />
      </View>
      <Button
        variant="text"
        label={t('explore.empty.changeArea')}
        onPress={() => router.navigate('/city-search')}
      />
    </EmptyState>
  );
}
