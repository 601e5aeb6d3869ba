import { router } from 'expo-router';

import type { TravelMode } from '@/lib/api/schema';

/** Closes the current screen. One that was opened by a link and has no history goes to Explore. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPaywall(): void {
  router.navigate('/paywall');
}

/** Returns the path of Restaurant Detail, which is also the path of the place's shared link. */
export function getPlacePath(placeId: string): string {
  return `/p/${placeId}`;
}

export function openPlace(placeId: string): void {
  // Unlike `push`, `navigate` opens one screen for a double tap.
  router.navigate(getPlacePath(placeId));
}

export function openPhotos(placeId: string, index: number): void {
  router.navigate(`${getPlacePath(placeId)}/photos?index=${index}`);
}

export function openDinerPhotos(placeId: string, index: number): void {
  router.navigate(`${getPlacePath(placeId)}/diner-photos?index=${index}`);
}

export function openPlaceSheet(placeId: string, sheet: 'visit' | 'add-photo' | 'report'): void {
  router.navigate(`${getPlacePath(placeId)}/${sheet}`);
}

export function openPhotoReport(placeId: string, photoId: string): void {
  router.navigate(`${getPlacePath(placeId)}/report?photoId=${photoId}`);
}

export function openDirections(placeId: string, mode: TravelMode = 'walk'): void {
  router.navigate(`${getPlacePath(placeId)}/directions?mode=${mode}`);
}
