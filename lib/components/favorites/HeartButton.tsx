import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Place } from '@/lib/api/schema';
import { IconButton } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { useIsFavorite } from '@/lib/stores/favoritesStore';

import { removePlace, savePlace } from './favoriteActions';

const PEAK_SCALE = 1.25;

interface HeartButtonProps {
  place: Place;
  variant: 'plain' | 'overlay';
}

/** Subscribes to its own place only, so a tap re-renders no card and no other heart. */
export function HeartButton({ place, variant }: HeartButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { placeId, name } = place;
  const isSaved = useIsFavorite(placeId);
  const outlineColor = variant === 'overlay' ? 'white' : 'muted';
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    void haptics.playImpact();
    if (isSaved) return removePlace(placeId, name);
    savePlace(place);
    // Started by the press, because a recycled row also changes `isSaved`.
    scale.set(withSequence(withTiming(PEAK_SCALE, { duration: 110 }), withSpring(1)));
  }

  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        role="checkbox"
        aria-checked={isSaved}
        label={t('favorites.save', { name })}
        icon={isSaved ? 'heart' : 'heart-outline'}
        color={isSaved ? 'heart' : outlineColor}
        variant={variant}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
