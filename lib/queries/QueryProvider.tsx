import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/services/services';

import { queryClient } from './queryClient';

/** Provides the query cache, and tells it about connectivity and the app's foreground state. */
export function QueryProvider({ children }: PropsWithChildren) {
  const { connectivity } = useServices();

  useEffect(
    () => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    [connectivity],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      // iOS is `inactive` under a permission prompt or Control Centre, which is no reason to reload.
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
