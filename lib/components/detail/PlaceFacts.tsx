import { View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { OPEN_STATUS_COLORS } from '@/lib/components/place/openStatusColors';
import { Card } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatOpenStatus } from '@/lib/i18n/formatOpenStatus';
import { getOpenStatus } from '@/lib/utils/openStatus';

import { Fact } from './Fact';
import { TravelTimes } from './TravelTimes';

/** Whether the place is open, and how long it takes to get there. */
export function PlaceFacts({ place }: { place: Place }) {
  const now = useNow();
  const status = getOpenStatus(place, now);
  const { label, caption } = formatOpenStatus(status, now);

  return (
    <Card testID="detail-facts" className="flex-row flex-wrap items-center gap-x-2 px-3.5 py-2">
      <View className="max-w-full grow">
        <Fact
          icon="clock-outline"
          value={label}
          valueColor={OPEN_STATUS_COLORS[status.kind]}
          caption={caption}
        />
      </View>
      <TravelTimes place={place} />
    </Card>
  );
}
