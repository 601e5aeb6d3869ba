import { View } from 'react-native';

import { AreaButton } from '@/lib/components/explore/AreaButton';
import { DietChips } from '@/lib/components/explore/DietChips';
import { DietOverrideBar } from '@/lib/components/explore/DietOverrideBar';
import { FilterChips } from '@/lib/components/explore/FilterChips';
import { SearchBanner } from '@/lib/components/explore/SearchBanner';
import { SearchContent } from '@/lib/components/explore/SearchContent';
import { Screen } from '@/lib/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { usePlaceSearch } from '@/lib/hooks/usePlaceSearch';
import { useExploreStore } from '@/lib/stores/exploreStore';

export default function ExploreScreen() {
  const placeSearch = usePlaceSearch();
  const selectedArea = useExploreStore((state) => state.area);
  const isOffline = !useIsOnline();

  return (
    <Screen hasTabBar>
      <View className="flex-row items-center justify-between gap-3 px-gutter pb-1.5 pt-3">
        <AreaButton area={placeSearch.state.search?.area ?? selectedArea} disabled={isOffline} />
      </View>
      <DietChips disabled={isOffline} />
      <FilterChips disabled={isOffline} />
      {!isOffline && <DietOverrideBar />}
      <SearchBanner {...placeSearch} />
      <View className="flex-1 overflow-hidden">
        <SearchContent {...placeSearch} />
      </View>
    </Screen>
  );
}
