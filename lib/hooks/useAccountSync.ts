import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';
import { useEffect } from 'react';

import { useServices } from '@/lib/services/services';
import { useIsSignedIn } from '@/lib/stores/accountStore';
import { renewToken } from '@/lib/sync/session';
import { startSyncLoop } from '@/lib/sync/syncLoop';

/** While a user is signed in, syncs their data and renews their token. */
export function useAccountSync(): void {
  const { tokenStorage } = useServices();
  const isSignedIn = useIsSignedIn();

  useEffect(() => (isSignedIn ? startSyncLoop() : undefined), [isSignedIn]);

  useQuery({
    queryKey: ['tokenRenewal'],
    queryFn: () => renewToken(tokenStorage),
    enabled: isSignedIn,
    staleTime: millisecondsInDay,
  });
}
