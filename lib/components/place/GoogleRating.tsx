import { useTranslation } from 'react-i18next';

import type { Place } from '@/lib/api/schema';
import { formatRating } from '@/lib/i18n/format';

import { RatingSummary } from './RatingSummary';

interface GoogleRatingProps {
  place: Place;
  countFormat?: 'none' | 'short' | 'long';
}

export function GoogleRating({ place, countFormat = 'short' }: GoogleRatingProps) {
  const { t } = useTranslation();
  if (place.rating === null) return null;
  const rating = formatRating(place.rating);
  const { ratingCount } = place;

  return (
    <RatingSummary
      rating={rating}
      caption={
        countFormat === 'none' ? undefined : t(`place.ratingCount.${countFormat}`, { ratingCount })
      }
      spokenLabel={t('place.spokenRating', { rating, count: ratingCount })}
    />
  );
}
