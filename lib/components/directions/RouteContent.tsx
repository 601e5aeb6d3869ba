import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place, TravelMode } from '@/lib/api/schema';
import { LocationFailureState } from '@/lib/components/location/LocationFailureState';
import {
  EmptyState,
  OfflineState,
  RequestErrorState,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/lib/components/ui';
import type { RouteState } from '@/lib/hooks/useRoute';
import { formatDistance } from '@/lib/i18n/format';
import { useUnits } from '@/lib/stores/preferencesStore';

import { RouteDetails } from './RouteDetails';

interface RouteContentProps {
  place: Place;
  mode: TravelMode;
  state: RouteState;
}

export function RouteContent({ place, mode, state }: RouteContentProps) {
  const { t } = useTranslation();
  const units = useUnits();

  switch (state.status) {
    case 'ready':
      return <RouteDetails place={place} mode={mode} route={state.route} />;
    case 'loading':
      return <RouteSkeleton />;
    case 'offline':
      return <OfflineState message={t('directions.offlineMessage')} />;
    case 'error':
      return <RequestErrorState title={t('directions.errorTitle')} onRetry={state.retry} />;
    case 'noLocation':
      return (
        <LocationFailureState failure={state.failure} message={t('directions.locationMessage')} />
      );
    case 'tooFar':
      return (
        <EmptyState
          icon="map-marker-distance"
          title={t('directions.tooFar.title')}
          message={t('directions.tooFar.message', {
            name: place.name,
            distance: formatDistance(state.distanceM, units),
          })}
        />
      );
    case 'noRoute':
      return (
        <EmptyState
          icon="sign-direction-remove"
          title={t('directions.noRoute.title')}
          message={t(`directions.noRoute.${mode}`)}
        >
          <Text selectable variant="smallStrong" className="text-center">
            {place.address}
          </Text>
        </EmptyState>
      );
  }
}

function RouteSkeleton() {
  return (
    <Skeleton>
      <View className="gap-3 px-gutter pt-4">
        <SkeletonBlock className="h-8 w-3/5 rounded-md" />
        <SkeletonBlock className="h-3.5 w-2/5 rounded-md" />
        <SkeletonBlock className="mt-2 h-[72px] rounded-2xl" />
      </View>
    </Skeleton>
  );
}
