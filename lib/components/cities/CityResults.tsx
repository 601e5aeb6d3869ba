import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GoogleAttribution } from '@/lib/components/place/GoogleAttribution';
import {
  BottomScrollView,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  OfflineState,
  RequestErrorState,
  Spinner,
} from '@/lib/components/ui';
import type { CitySearch } from '@/lib/hooks/useCitySearch';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

export function CityResults({ options, pendingOption, selectOption }: CitySearch) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <OfflineState message={t('cities.offlineMessage')} />;
  if (options.isError) {
    return <RequestErrorState title={t('cities.errorTitle')} onRetry={options.refetch} />;
  }
  if (!options.data) {
    return (
      <View className="py-8">
        <Spinner />
      </View>
    );
  }
  if (options.data.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title={t('cities.notFound.title')}
        message={t('cities.notFound.message')}
      />
    );
  }

  return (
    <BottomScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2 px-gutter"
    >
      <ListCard>
        {options.data.map((option, index) => (
          <ListRow
            key={index}
            title={option.name}
            subtitle={option.region}
            leading={<IconTile icon="map-marker-outline" />}
            trailing={option === pendingOption && <Spinner />}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListCard>
      <GoogleAttribution className="self-end" />
    </BottomScrollView>
  );
}
