import { create } from 'zustand';

import type { User } from '@/lib/api/schema';

import { createPersistedStore } from './createPersistedStore';

interface AccountState {
  /** The account that the local copy came from. It outlives sign-out, as the copy does. */
  user: Pick<User, 'id' | 'authProvider'> | null;
  /** While `expired`, changes still belong to `user` and wait for the next sign-in. */
  status: 'signedOut' | 'signedIn' | 'expired';
}

export const useAccountStore = createPersistedStore<AccountState>(
  { name: 'sumac.account', version: 1 },
  { user: null, status: 'signedOut' },
);

/** The in-memory copy of the token in `TokenStorage`. Null unless the status is `signedIn`. */
export const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));

export function useIsSignedIn(): boolean {
  return useTokenStore((state) => state.token !== null);
}

function selectSignedInUserId({ user, status }: AccountState): string | null {
  return user && status === 'signedIn' ? user.id : null;
}

export function useSignedInUserId(): string | null {
  return useAccountStore(selectSignedInUserId);
}

export function getSignedInUserId(): string | null {
  return selectSignedInUserId(useAccountStore.getState());
}

export function getSessionToken(): string | null {
  return useTokenStore.getState().token;
}

/** Stops sync at once. The local copy and the queue are unchanged. */
export function endSession(status: 'signedOut' | 'expired'): void {
  useTokenStore.setState({ token: null });
  useAccountStore.setState({ status });
}
