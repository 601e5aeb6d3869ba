import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaceDetail, Review } from '@/lib/api/schema';
import { PaywallRow } from '@/lib/components/premium/PaywallRow';
import { NoteCard, Section, Text } from '@/lib/components/ui';
import { useUserDiets } from '@/lib/hooks/useUserDiets';
import { moveToFront } from '@/lib/utils/arrays';

import { ReviewCard } from './ReviewCard';

export function ReviewSection({ detail }: { detail: PlaceDetail }) {
  const { t } = useTranslation();
  const userDiets = useUserDiets();
  const getHighlightedDiets = (review: Review) =>
    review.mentionedDiets.filter((diet) => userDiets.includes(diet));
  const reviews = moveToFront(detail.reviews, (review) => getHighlightedDiets(review).length > 0);

  return (
    <Section title={t('detail.reviews.title')}>
      <View className="gap-2.5">
        {reviews.length === 0 ? (
          <NoteCard icon="comment-outline" message={t('detail.reviews.empty')} />
        ) : (
          <Text variant="caption" color="muted" className="-mt-1.5">
            {t('detail.reviews.order')}
          </Text>
        )}
        {reviews.map((review) => (
          <ReviewCard
            key={review.author.name + review.time}
            review={review}
            highlightedDiets={getHighlightedDiets(review)}
          />
        ))}
        {detail.lockedReviewCount > 0 && (
          <PaywallRow title={t('detail.reviews.locked', { count: detail.lockedReviewCount })} />
        )}
      </View>
    </Section>
  );
}
