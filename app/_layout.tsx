import '@/lib/i18n';

import { ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { BackgroundTasks } from '@/lib/components/app/BackgroundTasks';
import { SHEET_ROUTE_OPTIONS, ToastHost } from '@/lib/components/ui';
import { useAppReady } from '@/lib/hooks/useAppReady';
import { useDeviceLanguage } from '@/lib/hooks/useDeviceLanguage';
import { QueryProvider } from '@/lib/queries/QueryProvider';
import { useNavigationTheme } from '@/lib/theme/useNavigationTheme';

export { CrashScreen as ErrorBoundary } from '@/lib/components/app/CrashScreen';

/** Puts the tabs beneath a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

/** On iOS only a swipe from the edge goes back, so that any other swipe pages the photos. */
const CAROUSEL_ROUTE_OPTIONS = { fullScreenGestureEnabled: false };
const VIEWER_ROUTE_OPTIONS = { ...CAROUSEL_ROUTE_OPTIONS, animation: 'fade' } as const;

export default function RootLayout() {
  useDeviceLanguage();

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={useNavigationTheme()}>
        <QueryProvider>
          <StatusBar style="auto" />
          <RootStack />
        </QueryProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function RootStack() {
  if (!useAppReady()) return null;

  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
        <Stack.Screen name="onboarding" options={{ animation: 'none' }} />
        <Stack.Screen name="paywall" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="cuisine" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="diets" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="trip-label" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="trip-rename" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="p/[placeId]/index" options={CAROUSEL_ROUTE_OPTIONS} />
        <Stack.Screen name="p/[placeId]/photos" options={VIEWER_ROUTE_OPTIONS} />
        <Stack.Screen name="p/[placeId]/diner-photos" options={VIEWER_ROUTE_OPTIONS} />
        <Stack.Screen name="p/[placeId]/visit" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="p/[placeId]/add-photo" options={SHEET_ROUTE_OPTIONS} />
        <Stack.Screen name="p/[placeId]/report" options={SHEET_ROUTE_OPTIONS} />
      </Stack>
      <BackgroundTasks />
      <ToastHost />
    </>
  );
}
