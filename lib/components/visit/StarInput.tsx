import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError, Icon, Text, Touchable } from '@/lib/components/ui';

/** For 1 to 5 stars. */
const RATING_KEYS = ['poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

interface StarInputProps {
  stars: number | null;
  hasError: boolean;
  onChange: (stars: number) => void;
}

export function StarInput({ stars, hasError, onChange }: StarInputProps) {
  const { t } = useTranslation();
  const filledCount = stars ?? 0;
  const outlineColor = hasError ? 'danger' : 'muted';

  return (
    <View className="items-center">
      <View role="radiogroup" aria-label={t('visit.rating.label')} className="flex-row">
        {RATING_KEYS.map((key, index) => (
          <Touchable
            key={key}
            role="radio"
            aria-label={t('detail.reviews.stars', { count: index + 1 })}
            aria-checked={stars === index + 1}
            className="h-12 w-[52px] items-center justify-center"
            onPress={() => onChange(index + 1)}
          >
            {index < filledCount ? (
              <Icon name="star" size={44} color="star" />
            ) : (
              <Icon name="star-outline" size={44} color={outlineColor} />
            )}
          </Touchable>
        ))}
      </View>
      {hasError ? (
        <FieldError message={t('visit.rating.required')} />
      ) : (
        <Text variant="small" color="muted">
          {t(`visit.rating.${RATING_KEYS[filledCount - 1] ?? 'prompt'}`)}
        </Text>
      )}
    </View>
  );
}
