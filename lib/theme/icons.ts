import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Platform } from 'react-native';

import type { Diet, DinerPhotoKind, TravelMode } from '@/lib/api/schema';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const SHARE_ICON: IconName = Platform.OS === 'android' ? 'share-variant' : 'export-variant';

/** Mirrored in a right-to-left layout, because they depict text or follow its direction. */
export const DIRECTIONAL_ICONS = new Set<IconName>([
  'card-text-outline',
  'chevron-left',
  'chevron-right',
  'comment-text-outline',
  'format-list-bulleted',
  'logout',
  'open-in-new',
  'walk',
]);

export const DIET_ICONS: Record<Diet, IconName> = {
  halal: 'food-halal',
  kosher: 'food-kosher',
  vegan: 'sprout',
  vegetarian: 'carrot',
  pescatarian: 'fish',
  gluten_free: 'barley-off',
  dairy_free: 'cow-off',
  alcohol_free: 'glass-cocktail-off',
};

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = { walk: 'walk', drive: 'car' };

export const PHOTO_KIND_ICONS: Record<DinerPhotoKind, IconName> = {
  menu: 'book-open-outline',
  certificate: 'certificate-outline',
};
