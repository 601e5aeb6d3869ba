import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place, TravelMode } from '@/lib/api/schema';
import { Skeleton, SkeletonBlock, Touchable } from '@/lib/components/ui';
import { type RouteState, useRoute } from '@/lib/hooks/useRoute';
import { formatDuration } from '@/lib/i18n/format';
import { TRAVEL_MODE_ICONS } from '@/lib/theme/icons';
import { openDirections } from '@/lib/utils/navigation';

import { Fact } from './Fact';

/** When both modes have one of these statuses, one sentence replaces their two times. */
const SHARED_STATUSES = ['tooFar', 'noLocation', 'noRoute', 'offline'] as const;

export function TravelTimes({ place }: { place: Place }) {
  const { t } = useTranslation();
  const walk = useRoute(place, 'walk');
  const drive = useRoute(place, 'drive');
  const sharedStatus = SHARED_STATUSES.find(
    (status) => status === walk.status && status === drive.status,
  );

  if (sharedStatus) {
    return (
      <View className="grow basis-32">
        <Fact icon="map-marker-distance" caption={t(`detail.travel.status.${sharedStatus}`)} />
      </View>
    );
  }

  if (walk.status === 'error' && drive.status === 'error') {
    return (
      <Touchable
        className="grow basis-32"
        onPress={() => [walk, drive].forEach(({ retry }) => retry())}
      >
        <Fact
          icon="refresh"
          value={t('detail.travel.modeStatus.error')}
          valueColor="accent"
          caption={t('detail.travel.status.error')}
        />
      </Touchable>
    );
  }

  return (
    <View className="max-w-full grow flex-row flex-wrap gap-x-2">
      <View className="grow">
        <TravelTime placeId={place.placeId} mode="walk" state={walk} />
      </View>
      <TravelTime placeId={place.placeId} mode="drive" state={drive} />
    </View>
  );
}

interface TravelTimeProps {
  placeId: string;
  mode: TravelMode;
  state: RouteState;
}

function TravelTime({ placeId, mode, state }: TravelTimeProps) {
  const { t } = useTranslation();
  const modeProps = { icon: TRAVEL_MODE_ICONS[mode], caption: t(`detail.travel.${mode}`) };

  switch (state.status) {
    case 'ready':
      return (
        <Touchable onPress={() => openDirections(placeId, mode)}>
          <Fact {...modeProps} value={formatDuration(state.route.durationSeconds)} />
        </Touchable>
      );
    case 'error':
      return (
        <Touchable aria-label={t(`detail.travel.spokenError.${mode}`)} onPress={state.retry}>
          <Fact {...modeProps} value={t('detail.travel.modeStatus.error')} valueColor="accent" />
        </Touchable>
      );
    case 'noRoute':
    case 'offline':
      return (
        <Fact
          {...modeProps}
          value={t(`detail.travel.modeStatus.${state.status}`)}
          valueColor="muted"
        />
      );
    default:
      return (
        <Skeleton>
          <SkeletonBlock className="my-1.5 h-8 w-[68px] rounded-lg" />
        </Skeleton>
      );
  }
}
