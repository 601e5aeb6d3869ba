import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Diet, Review } from '@/lib/api/schema';
import { GoogleContentLinks } from '@/lib/components/place/GoogleContentLinks';
import { Badge, Card, Text } from '@/lib/components/ui';
import { formatMonth } from '@/lib/i18n/format';

import { ReviewHeader } from './ReviewHeader';
import { ReviewText } from './ReviewText';

interface ReviewCardProps {
  review: Review;
  /** The user's diets that the review mentions. */
  highlightedDiets: Diet[];
}

export function ReviewCard({ review, highlightedDiets }: ReviewCardProps) {
  const { t } = useTranslation();
  const isHighlighted = highlightedDiets.length > 0;

  return (
    <Card testID="detail-review" className="px-3.5 pt-3">
      <View className="gap-2">
        <ReviewHeader review={review} />
        {isHighlighted && (
          <View className="flex-row flex-wrap gap-1.5">
            {highlightedDiets.map((diet) => (
              <Badge
                key={diet}
                tone="accent"
                icon="comment-text-outline"
                label={t('detail.reviews.mention', { diet: t(`diets.${diet}`) })}
              />
            ))}
          </View>
        )}
        {/* Cutting a highlighted review could hide a warning about the user's diet. */}
        {review.text ? <ReviewText text={review.text} isCollapsible={!isHighlighted} /> : null}
        {review.visitMonth ? (
          <Text variant="caption" color="muted">
            {t('detail.reviews.visited', { month: formatMonth(parseISO(review.visitMonth)) })}
          </Text>
        ) : null}
      </View>
      <GoogleContentLinks content={review} color="muted" />
    </Card>
  );
}
