import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place } from '@/lib/api/schema';
import { Icon, Text } from '@/lib/components/ui';
import { formatRating } from '@/lib/i18n/format';

interface GoogleRatingProps {
  place: Place;
  countFormat?: 'none' | 'short' | 'long';
}

export function GoogleRating({ place, countFormat = 'short' }: GoogleRatingProps) {
  const { t } = useTranslation();
  if (place.rating === null) return null;
  const rating = formatRating(place.rating);

  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star" size={16} color="star" />
      <Text
        variant="smallStrong"
        aria-label={t('place.spokenRating', { rating, count: place.ratingCount })}
      >
        {rating}
      </Text>
      {countFormat !== 'none' && (
        <Text aria-hidden variant="small" color="muted">
          {t(`place.ratingCount.${countFormat}`, { ratingCount: place.ratingCount })}
        </Text>
      )}
    </View>
  );
}
