import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WiderRadiusButton } from '@/lib/components/premium/searchUpsells';
import { Button, EmptyState } from '@/lib/components/ui';
import { formatDistance } from '@/lib/i18n/format';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { useUnits } from '@/lib/stores/preferencesStore';

import { NearestMatchButton } from './NearestMatchButton';
import { RemoveFilterChips } from './RemoveFilterChips';
import { useNearestMatchMessage } from './useNearestMatchMessage';

export function NoMatchesState({ search }: { search: CompletedSearch }) {
  const { t } = useTranslation();
  const units = useUnits();
  const { filter, radiusM, nearestMatch } = search;
  const nearestMatchMessage = useNearestMatchMessage(nearestMatch);

  return (
    <EmptyState
      icon="silverware-fork-knife"
      title={t('explore.empty.title')}
      message={
        nearestMatchMessage ??
        t('explore.empty.message', { radius: formatDistance(radiusM, units) })
      }
    >
      {nearestMatch ? (
        <NearestMatchButton match={nearestMatch} />
      ) : (
        <WiderRadiusButton search={search} />
      )}
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <RemoveFilterChips filter={filter} />
      </View>
      <View>
        {nearestMatch && <WiderRadiusButton search={search} />}
        <Button
          variant="text"
          size="medium"
          label={t('explore.empty.changeArea')}
          onPress={() => router.navigate('/city-search')}
        />
      </View>
    </EmptyState>
  );
}
