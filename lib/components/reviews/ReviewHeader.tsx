import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Review } from '@/lib/api/schema';
import { ExternalLink, Icon, Text } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatAge } from '@/lib/i18n/format';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** The author, linked to their profile, with the review's rating and age. */
export function ReviewHeader({ review }: { review: Review }) {
  const { t } = useTranslation();
  const now = useNow();

  return (
    <ExternalLink url={review.author.url}>
      <View className="flex-row items-center gap-3">
        <Avatar initials={review.authorInitials} />
        <View className="flex-1">
          <Text variant="smallStrong">{review.author.name || t('detail.reviews.anonymous')}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <View
              role="img"
              aria-label={t('detail.reviews.stars', { count: review.rating })}
              className="flex-row"
            >
              {STAR_VALUES.map((value) => (
                <Icon
                  key={value}
                  name={value <= review.rating ? 'star' : 'star-outline'}
                  size={15}
                  color="star"
                />
              ))}
            </View>
            <Text variant="caption" color="muted">
              {formatAge(Date.parse(review.time), now)}
            </Text>
          </View>
        </View>
      </View>
    </ExternalLink>
  );
}

function Avatar({ initials }: { initials: string }) {
  return (
    <View aria-hidden className="h-10 w-10 items-center justify-center rounded-full bg-accent-tint">
      {initials ? (
        <Text variant="smallStrong" color="accent" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon name="account" color="accent" />
      )}
    </View>
  );
}
