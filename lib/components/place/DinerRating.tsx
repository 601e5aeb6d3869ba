import { useTranslation } from 'react-i18next';

import type { Place } from '@/lib/api/schema';
import { formatRating } from '@/lib/i18n/format';

import { RatingSummary } from './RatingSummary';

export function DinerRating({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { dinerRating, dinerRatingCount: count } = place;
  if (!dinerRating) return null;
  const rating = formatRating(dinerRating);

  return (
    <RatingSummary
      rating={rating}
      caption={t('place.dinerCount', { count })}
      spokenLabel={t('place.spokenDinerRating', { rating, count })}
    />
  );
}
