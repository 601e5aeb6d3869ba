import { useTranslation } from 'react-i18next';

import type { Place } from '@/lib/api/schema';
import { IconButton } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { useIsFavorite } from '@/lib/stores/favoritesStore';

import { removePlace, savePlace } from './favoriteActions';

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

  function handlePress() {
    void haptics.playImpact();
    if (isSaved) removePlace(placeId, name);
    else savePlace(place);
  }

  return (
    <IconButton
      role="checkbox"
      aria-checked={isSaved}
      label={t('favorites.save', { name })}
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? 'heart' : outlineColor}
      variant={variant}
      onPress={handlePress}
    />
  );
}
