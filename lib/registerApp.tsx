import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { setServerUrl } from '@/lib/api/client';
import { type Services, ServicesContext } from '@/lib/services/services';

/** Starts the app on `services`, with `overlay` above it. Every entry point calls this once. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  setServerUrl(services.serverUrl);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={require.context('../app')} />
        {overlay}
      </ServicesContext>
    );
  });
}
