import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncStatusLabel } from '@/lib/components/account/SyncStatusLabel';
import { FavoriteList } from '@/lib/components/favorites/FavoriteList';
import { NoFavoritesState } from '@/lib/components/favorites/NoFavoritesState';
import { SyncBanner } from '@/lib/components/favorites/SyncBanner';
import { Screen, Text } from '@/lib/components/ui';
import { FACT_SEPARATOR } from '@/lib/i18n/format';
import { useFavorites } from '@/lib/stores/favoritesStore';

export default function FavoritesScreen() {
  const { t } = useTranslation();
  const favorites = useFavorites();

  return (
    <Screen hasTabBar>
      <View className="px-gutter pb-2.5 pt-3">
        <Text role="heading" variant="title">
          {t('favorites.title')}
        </Text>
        <View className="flex-row flex-wrap items-center">
          {favorites.length > 0 && (
            <Text variant="small" color="muted">
              {t('favorites.count', { count: favorites.length })}
              {FACT_SEPARATOR}
            </Text>
          )}
          <SyncStatusLabel />
        </View>
      </View>
      <SyncBanner favoriteCount={favorites.length} />
      {favorites.length > 0 ? <FavoriteList favorites={favorites} /> : <NoFavoritesState />}
    </Screen>
  );
}
