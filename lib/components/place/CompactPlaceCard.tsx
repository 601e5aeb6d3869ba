import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyPlace, Place } from '@/lib/api/schema';
import { HeartButton } from '@/lib/components/favorites/HeartButton';
import { Text } from '@/lib/components/ui';
import { useIsLargeText } from '@/lib/hooks/useIsLargeText';
import { formatDistance, joinFacts } from '@/lib/i18n/format';
import { useUnits } from '@/lib/stores/preferencesStore';

import { DietBadges } from './DietBadges';
import { GoogleRating } from './GoogleRating';
import { OpenStatusText } from './OpenStatusText';
import { PlaceCardFrame, type RowProps } from './PlaceCardFrame';
import { PlacePhoto } from './PlacePhoto';

/** Keeps content clear of a button in the card's corner. */
const CORNER_CLEARANCE = { marginEnd: 24 };
/** In a narrower window two badges do not fit beside the photo, so they go below it. */
const MIN_WIDTH_FOR_SIDE_BADGES = 385;

interface CompactPlaceCardProps extends RowProps {
  /** The card shows the distance of a `NearbyPlace`, and the locality of any other. */
  place: Place | NearbyPlace;
  /** An icon button for the corner below the heart. */
  action?: ReactNode;
  /** Spans the card's bottom edge, and is spoken with the card. */
  footer?: ReactNode;
}

export const CompactPlaceCard = memo(function CompactPlaceCard({
  place,
  action,
  footer,
  ...rowProps
}: CompactPlaceCardProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const isLargeText = useIsLargeText();
  const areBadgesBelow = useIsLargeText(MIN_WIDTH_FOR_SIDE_BADGES);
  const location = 'distanceM' in place ? formatDistance(place.distanceM, units) : place.locality;
  const badges = (
    <View style={action !== undefined && [CORNER_CLEARANCE, { minHeight: 24 }]}>
      <DietBadges tags={place.dietTags} isCompact />
    </View>
  );

  return (
    <PlaceCardFrame
      place={place}
      testID="compact-place-card"
      controls={
        <>
          <View className="absolute top-0" style={{ end: 0 }}>
            <HeartButton place={place} variant="plain" />
          </View>
          <View className="absolute bottom-0" style={{ end: 0 }}>
            {action}
          </View>
        </>
      }
      {...rowProps}
    >
      <View className="gap-1 p-2.5">
        <View className="flex-row gap-3">
          {!isLargeText && (
            <PlacePhoto
              cuisine={place.cuisine}
              url={place.photoUrl}
              iconSize={32}
              className={clsx('rounded-xl', areBadgesBelow ? 'h-16 w-16' : 'min-h-20 w-20')}
            />
          )}
          <View className="flex-1 justify-center">
            <Text
              variant="bodyStrong"
              numberOfLines={2}
              style={CORNER_CLEARANCE}
              testID="place-name"
            >
              {place.name}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text variant="small" color="muted" className="shrink">
                {joinFacts([t(`cuisines.${place.cuisine}`), location])}
              </Text>
              <GoogleRating place={place} countFormat="none" />
            </View>
            <OpenStatusText hours={place} />
            {!areBadgesBelow && badges}
          </View>
        </View>
        {areBadgesBelow && badges}
      </View>
      {footer}
    </PlaceCardFrame>
  );
});
