import { router } from 'expo-router';

/** Closes the current screen. One that was opened by a link and has no history goes to Explore. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
