import { useIsFocused } from '@react-navigation/native';
import { FlashList, type ListRenderItem, type ViewToken } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Favorite } from '@/lib/api/schema';
import { GoogleAttribution } from '@/lib/components/place/GoogleAttribution';
import { TripHeading } from '@/lib/components/trips/TripHeading';
import { Icon, Text } from '@/lib/components/ui';
import { useDebouncedValue } from '@/lib/hooks/useDebouncedValue';
import { getStalePlacesQuery } from '@/lib/queries/savedPlaceQueries';
import { groupByTrip, type Trip } from '@/lib/utils/trips';

import { FavoriteRow } from './FavoriteRow';

/** Rows that only scroll past are not refreshed. */
const REFRESH_DELAY_MS = 300;

/** The key of a `place` item is its place id. */
type ListItem = { type: 'place'; key: string } | { type: 'trip'; key: string; trip: Trip };

function buildListItems(favorites: Favorite[]): ListItem[] {
  const hasTrips = favorites.some(({ tripLabel }) => tripLabel !== null);
  return groupByTrip(favorites).flatMap((trip) => {
    const rows = trip.favorites.map(({ placeId }): ListItem => ({ type: 'place', key: placeId }));
    return hasTrips ? [{ type: 'trip', key: `trip:${trip.label ?? ''}`, trip }, ...rows] : rows;
  });
}

const renderItem: ListRenderItem<ListItem> = ({ item }) =>
  item.type === 'trip' ? <TripHeading trip={item.trip} /> : <FavoriteRow placeId={item.key} />;

export function FavoriteList({ favorites }: { favorites: Favorite[] }) {
  const items = useMemo(() => buildListItems(favorites), [favorites]);
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const debouncedIds = useDebouncedValue(visibleIds, REFRESH_DELAY_MS);
  useQuery({ ...getStalePlacesQuery(debouncedIds), enabled: useIsFocused() });

  const handleViewableItems = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ListItem>[] }) =>
      setVisibleIds(
        viewableItems.filter(({ item }) => item?.type === 'place').map(({ key }) => key),
      ),
    [],
  );

  return (
    <FlashList
      testID="favorites-list"
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onViewableItemsChanged={handleViewableItems}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<ListFooter hasTrips={items[0]?.type === 'trip'} />}
    />
  );
}

function ListFooter({ hasTrips }: { hasTrips: boolean }) {
  const { t } = useTranslation();

  return (
    <View className="gap-3 px-gutter pb-6 pt-1">
      {!hasTrips && (
        <View className="flex-row items-center gap-3 rounded-xl bg-accent-tint p-3">
          <Icon name="bag-suitcase-outline" color="accent" />
          <Text variant="small" className="flex-1">
            {t('favorites.tripHint')}
          </Text>
        </View>
      )}
      <GoogleAttribution className="text-center" />
    </View>
  );
}
