import { onlineManager, useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import { getErrorCode } from '@/lib/api/errors';
import type { AuthProvider } from '@/lib/api/schema';
import { useServices } from '@/lib/services/services';
import { signIn } from '@/lib/sync/session';

class OfflineError extends Error {}

function getFailureReason(error: Error) {
  if (error instanceof OfflineError) return 'offline';
  switch (getErrorCode(error)) {
    case 'invalid_identity_token':
      return 'rejected';
    case 'identity_provider_unavailable':
      return 'providerUnavailable';
    case 'rate_limited':
      return 'rateLimited';
    default:
      return isAxiosError(error) ? 'serverUnavailable' : 'providerFailed';
  }
}

export function useSignIn(onSignedIn?: () => void) {
  const services = useServices();
  const { mutate, error, isPending, variables } = useMutation({
    mutationFn: async (provider: AuthProvider) => {
      if (!onlineManager.isOnline()) throw new OfflineError('Sign-in requires a connection');
      return signIn(provider, services);
    },
    // The default would pause offline, and open the browser whenever the device reconnects.
    networkMode: 'always',
    // Set here, it also runs when signing in has unmounted the caller.
    onSuccess: (isSignedIn) => isSignedIn && onSignedIn?.(),
  });

  return {
    startSignIn: mutate,
    pendingProvider: isPending ? variables : null,
    failure: error && ({ reason: getFailureReason(error), provider: variables } as const),
  };
}
