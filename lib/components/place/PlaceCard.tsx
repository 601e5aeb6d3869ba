import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyPlace } from '@/lib/api/schema';
import { HeartButton } from '@/lib/components/favorites/HeartButton';
import { Text } from '@/lib/components/ui';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { FACT_SEPARATOR, formatDistance } from '@/lib/i18n/format';
import { useUnits } from '@/lib/stores/preferencesStore';

import { DietBadges } from './DietBadges';
import { GoogleRating } from './GoogleRating';
import { OpenStatusText } from './OpenStatusText';
import { PlaceCardFrame } from './PlaceCardFrame';
import { PlacePhoto } from './PlacePhoto';

export const PlaceCard = memo(function PlaceCard({ place }: { place: NearbyPlace }) {
  const { t } = useTranslation();
  const units = useUnits();
  const isLargeText = useIsLargeText();

  return (
    <PlaceCardFrame
      place={place}
      testID="place-card"
      controls={
        <View className="absolute top-2" style={{ end: 8 }}>
          <HeartButton place={place} variant="overlay" />
        </View>
      }
    >
      <PlacePhoto cuisine={place.cuisine} url={place.photoUrl} className="aspect-[49/20] w-full" />
      <View className="gap-1 px-3.5 pb-3.5 pt-3">
        <View className={isLargeText ? 'gap-1' : 'flex-row items-center justify-between gap-3'}>
          <Text variant="subheading" numberOfLines={2} className="shrink" testID="place-name">
            {place.name}
          </Text>
          <GoogleRating place={place} />
        </View>
        <Text variant="small" color="muted">
          {t(`cuisines.${place.cuisine}`)}
          {FACT_SEPARATOR}
          {formatDistance(place.distanceM, units)}
          {FACT_SEPARATOR}
          <OpenStatusText hours={place} />
        </Text>
        <DietBadges tags={place.dietTags} />
      </View>
    </PlaceCardFrame>
  );
});
