import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlaceCardSkeleton } from '@/lib/components/place/PlaceCardSkeleton';
import { OfflineState, RequestErrorState, Skeleton, SkeletonBlock } from '@/lib/components/ui';
import type { PlaceSearch } from '@/lib/hooks/usePlaceSearch';

import { LocationFallback } from './LocationFallback';
import { NoMatchesState } from './NoMatchesState';
import { ResultList } from './ResultList';

/** The part of Explore below the filters. */
export function SearchContent({ state, refresh }: PlaceSearch) {
  const { t } = useTranslation();

  switch (state.status) {
    case 'loading':
      return <ResultListSkeleton />;
    case 'noLocation':
      return <LocationFallback failure={state.failure} />;
    case 'offline':
      return <OfflineState message={t('explore.offlineMessage')} />;
    case 'error':
      return <RequestErrorState title={t('explore.errorTitle')} onRetry={refresh} />;
    case 'current':
    case 'cached':
      if (state.search.places.length === 0) return <NoMatchesState search={state.search} />;
      return <ResultList search={state.search} onRefresh={refresh} />;
  }
}

function ResultListSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3.5 px-gutter pt-1.5">
        <SkeletonBlock className="h-3 w-1/2 rounded-md" />
        <PlaceCardSkeleton />
        <PlaceCardSkeleton />
        <PlaceCardSkeleton />
      </View>
    </Skeleton>
  );
}
