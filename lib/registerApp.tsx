import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';

import { setServerUrl } from '@/lib/api/client';
import { type Services, ServicesContext } from '@/lib/services/services';

/** Starts the app on `services`, inside `Wrapper`. Every entry point calls this once. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  setServerUrl(services.serverUrl);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <Wrapper>
          <ExpoRoot context={require.context('../app')} />
        </Wrapper>
      </ServicesContext>
    );
  });
}
