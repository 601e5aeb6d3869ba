import { View } from 'react-native';

import type { Place, Route } from '@/lib/api/schema';
import { OPEN_STATUS_COLORS } from '@/lib/components/place/openStatusColors';
import { Text } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatDistance, formatDuration, joinFacts } from '@/lib/i18n/format';
import { formatArrivalStatus, formatArrivalTime } from '@/lib/i18n/formatArrival';
import { useUnits } from '@/lib/stores/preferencesStore';
import { getOpenStatus } from '@/lib/utils/openStatus';
import { getArrivalInstant } from '@/lib/utils/route';

export function RouteSummary({ place, route }: { place: Place; route: Route }) {
  const units = useUnits();
  const now = useNow();
  const arrival = getArrivalInstant(route, now);
  const status = getOpenStatus(place, arrival);

  return (
    <View accessible>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="title">{formatDuration(route.durationSeconds)}</Text>
        <Text color="muted" className="shrink">
          {joinFacts([
            formatDistance(route.distanceM, units),
            formatArrivalTime(arrival, place.utcOffsetMinutes, now),
          ])}
        </Text>
      </View>
      <Text variant="smallStrong" color={OPEN_STATUS_COLORS[status.kind]}>
        {formatArrivalStatus(status, arrival)}
      </Text>
    </View>
  );
}
