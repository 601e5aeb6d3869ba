import { router } from 'expo-router';

import type { Place } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import {
  addFavorite,
  countFavorites,
  findFavorite,
  removeFavorite,
  updateFavorite,
} from '@/lib/stores/favoritesStore';
import { storePlaceCard } from '@/lib/stores/savedPlacesStore';
import { showToast } from '@/lib/stores/toastStore';
import { MAX_FAVORITE_COUNT } from '@/lib/utils/favoriteVersions';

export function openTripSheet(placeId: string): void {
  router.navigate({ pathname: '/trip-label', params: { placeId } });
}

/** Saves `place` and offers to put it in a trip. At the limit it says so instead. */
export function savePlace(place: Place): void {
  if (countFavorites() >= MAX_FAVORITE_COUNT) {
    return showToast({ message: i18n.t('favorites.limitReached', { limit: MAX_FAVORITE_COUNT }) });
  }
  storePlaceCard(place);
  addFavorite(place.placeId);
  showToast({
    message: i18n.t('favorites.saved'),
    action: { label: i18n.t('favorites.addToTrip'), onPress: () => openTripSheet(place.placeId) },
  });
}

/** Removes a favorite and offers to restore it, with its trip and its position in the list. */
export function removePlace(placeId: string, name: string): void {
  const favorite = findFavorite(placeId);
  if (!favorite) return;
  removeFavorite(placeId);
  showToast({
    message: i18n.t('favorites.removed', { name }),
    action: { label: i18n.t('favorites.undo'), onPress: () => updateFavorite(favorite) },
  });
}
