import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Coordinates, NameSearchResult } from '@/lib/api/schema';
import { CompactPlaceCard } from '@/lib/components/place/CompactPlaceCard';
import { GoogleAttribution } from '@/lib/components/place/GoogleAttribution';
import {
  Banner,
  BottomScrollView,
  EmptyState,
  OfflineState,
  RequestErrorState,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { getNameSearchQuery } from '@/lib/queries/nameSearchQuery';

import { DietMatchStatus } from './DietMatchStatus';

interface NameResultsProps {
  query: string;
  center: Coordinates;
  /** False while the user is still typing. */
  isDebounced: boolean;
}

export function NameResults({ query, center, isDebounced }: NameResultsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    ...getNameSearchQuery(query, center),
    enabled: isDebounced,
    // Keeps the list steady between keystrokes. An empty one would read as the new text's result.
    placeholderData: (previous) => (previous?.places.length ? previous : undefined),
  });

  if (!isOnline && (!data || isPlaceholderData)) {
    return <OfflineState message={t('find.offlineMessage')} />;
  }
  if (!data && isError) return <RequestErrorState title={t('find.errorTitle')} onRetry={refetch} />;
  if (!data) return <NameResultsSkeleton />;
  if (data.places.length > 0) return <NameResultList {...data} />;

  return (
    <EmptyState
      icon="store-search-outline"
      title={t('find.notFound.title')}
      message={t('find.notFound.message')}
    />
  );
}

function NameResultList({ places, isStale }: NameSearchResult) {
  const { t } = useTranslation();
  const summary = t('find.summary', { count: places.length });
  useAnnouncement(summary);

  return (
    <BottomScrollView
      testID="find-results"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="gap-2.5 px-gutter"
    >
      <Text variant="caption" color="muted">
        {summary}
      </Text>
      {isStale && (
        <Banner
          icon="history"
          title={t('explore.stale.title')}
          message={t('explore.stale.message')}
        />
      )}
      {places.map((place) => (
        <CompactPlaceCard
          key={place.placeId}
          place={place}
          footer={<DietMatchStatus place={place} />}
        />
      ))}
      <GoogleAttribution className="self-end" />
    </BottomScrollView>
  );
}

export function NameResultsSkeleton() {
  return (
    <View className="flex-1 overflow-hidden px-gutter">
      <Skeleton>
        <SkeletonBlock className="h-4 w-1/2 rounded-md" />
        <SkeletonBlock className="mt-2.5 h-36 rounded-2xl" />
        <SkeletonBlock className="mt-2.5 h-36 rounded-2xl" />
      </Skeleton>
    </View>
  );
}
