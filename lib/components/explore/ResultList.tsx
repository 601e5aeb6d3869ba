import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl, View } from 'react-native';

import type { NearbyPlace } from '@/lib/api/schema';
import { PlaceCard } from '@/lib/components/place/PlaceCard';
import { FullListFooter } from '@/lib/components/premium/searchUpsells';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { useColors } from '@/lib/theme/useColors';

import { ResultSummary } from './ResultSummary';

interface ResultListProps {
  search: CompletedSearch;
  onRefresh: () => Promise<void>;
}

const renderPlace: ListRenderItem<NearbyPlace> = ({ item }) => (
  <View className="px-gutter pb-3.5">
    <PlaceCard place={item} />
  </View>
);

export function ResultList({ search, onRefresh }: ResultListProps) {
  const colors = useColors();
  // Only a pull shows the indicator. A background refetch would shift the list.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      // Another area or filter starts at its nearest place.
      key={hashKey([search.area, search.filter])}
      testID="explore-list"
      data={search.places}
      keyExtractor={(place) => place.placeId}
      renderItem={renderPlace}
      ListHeaderComponent={<ResultSummary search={search} />}
      ListFooterComponent={<FullListFooter search={search} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
    />
  );
}
