import { View } from 'react-native';

import { Icon, Text, UNSPOKEN_TEXT_PROPS } from '@/lib/components/ui';

interface RatingSummaryProps {
  rating: string;
  caption?: string;
  /** Replaces `rating` and `caption` for screen readers. */
  spokenLabel: string;
}

export function RatingSummary({ rating, caption, spokenLabel }: RatingSummaryProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name="star" size={16} color="star" />
      <Text variant="smallStrong" aria-label={spokenLabel}>
        {rating}
      </Text>
      {caption ? (
        <Text
          {...UNSPOKEN_TEXT_PROPS}
          variant="small"
          color="muted"
          className="shrink"
          style={{ marginStart: 2 }}
        >
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
