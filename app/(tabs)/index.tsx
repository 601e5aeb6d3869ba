import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AreaButton } from '@/lib/components/explore/AreaButton';
import { DietChips } from '@/lib/components/explore/DietChips';
import { DietOverrideBar } from '@/lib/components/explore/DietOverrideBar';
import { FilterChips } from '@/lib/components/explore/FilterChips';
import { ResultMap } from '@/lib/components/explore/ResultMap';
import { SearchBanner } from '@/lib/components/explore/SearchBanner';
import { SearchContent } from '@/lib/components/explore/SearchContent';
import { type ViewMode, ViewToggle } from '@/lib/components/explore/ViewToggle';
import { Screen } from '@/lib/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { usePlaceSearch } from '@/lib/hooks/usePlaceSearch';
import { useExploreStore } from '@/lib/stores/exploreStore';

export default function ExploreScreen() {
  const placeSearch = usePlaceSearch();
  const selectedArea = useExploreStore((state) => state.area);
  const isOffline = !useIsOnline();
  const [viewMode, setViewMode] = useState<ViewMode>('list');

  const mapCenter = viewMode === 'map' ? placeSearch.center : null;
  const banners = (
    <>
      <DietOverrideBar />
      <SearchBanner {...placeSearch} />
    </>
  );

  return (
    <Screen hasTabBar>
      <View className="flex-row items-center justify-between gap-3 px-gutter pb-1.5 pt-3">
        <AreaButton area={placeSearch.state.search?.area ?? selectedArea} disabled={isOffline} />
        <ViewToggle value={viewMode} onChange={setViewMode} />
      </View>
      {/* Many chips and banners in large text would otherwise leave no room for the results. */}
      <ScrollView alwaysBounceVertical={false} className="max-h-[60%] shrink-0 grow-0">
        <DietChips disabled={isOffline} />
        <FilterChips disabled={isOffline} />
        {!mapCenter && banners}
      </ScrollView>
      {mapCenter ? (
        <View className="mt-1.5 flex-1">
          <ResultMap {...placeSearch} center={mapCenter} banners={banners} />
        </View>
      ) : (
        <View className="flex-1 overflow-hidden">
          <SearchContent {...placeSearch} />
        </View>
      )}
    </Screen>
  );
}
