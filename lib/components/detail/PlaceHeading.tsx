import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { DinerRating } from '@/lib/components/place/DinerRating';
import { GoogleRating } from '@/lib/components/place/GoogleRating';
import { Text } from '@/lib/components/ui';
import { joinFacts } from '@/lib/i18n/format';

/** Levels 1 to 4. Words suit every currency, which repeated symbols do not. */
const PRICE_LEVEL_KEYS = ['inexpensive', 'moderate', 'expensive', 'veryExpensive'] as const;

interface PlaceHeadingProps {
  place: Place;
  priceLevel: number | undefined;
}

export function PlaceHeading({ place, priceLevel }: PlaceHeadingProps) {
  const { t } = useTranslation();
  const priceKey = priceLevel ? PRICE_LEVEL_KEYS[priceLevel - 1] : undefined;
  const address = place.address || place.locality;

  return (
    <View>
      <Text role="heading" variant="heading">
        {place.name}
      </Text>
      <Text variant="small" color="muted">
        {joinFacts([
          t(`cuisines.${place.cuisine}`),
          priceKey && t(`detail.priceLevel.${priceKey}`),
        ])}
      </Text>
      {address ? (
        <Text selectable variant="small" color="muted">
          {address}
        </Text>
      ) : null}
      <View className="mt-2 flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <GoogleRating place={place} countFormat="long" />
        <DinerRating place={place} />
      </View>
    </View>
  );
}
