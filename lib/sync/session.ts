import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { createSession, deleteUser, renewSession, revokeSession } from '@/lib/api/auth';
import type { AuthProvider } from '@/lib/api/schema';
import { queryClient } from '@/lib/queries/queryClient';
import type { Services } from '@/lib/services/services';
import type { TokenStorage } from '@/lib/services/tokenStorage';
import {
  endSession,
  getSessionToken,
  useAccountStore,
  useTokenStore,
} from '@/lib/stores/accountStore';
import { clearEntitlement } from '@/lib/stores/entitlementStore';
import { assignEntries, removeEntries } from '@/lib/stores/queueStore';
import { removeSubscriptions } from '@/lib/stores/subscriptionsStore';

import { clearLocalCopy, replayQueue } from './localCopy';

/** Best effort: a token that is not revoked expires, and one not deleted is discarded at start. */
function discardToken(token: string, tokenStorage: TokenStorage): void {
  void Promise.allSettled([tokenStorage.deleteToken(), revokeSession(token)]);
}

/** Resumes the stored session and its queue at start, once the stores are hydrated. */
export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  // The keystore cannot decrypt a token that a backup brought from another device.
  const token = await tokenStorage.getToken().catch(() => null);
  const { user, status } = useAccountStore.getState();

  if (!user || status !== 'signedIn') {
    // The iOS keychain outlives an uninstall, so a token alone signs nobody in.
    if (token) discardToken(token, tokenStorage);
  } else if (token) {
    assignEntries(user.id);
    useTokenStore.setState({ token });
  } else {
    endSession('expired');
  }
  replayQueue();
}

/** Resolves to false when the user cancels. */
export async function signIn(
  provider: AuthProvider,
  { identity, tokenStorage }: Services,
): Promise<boolean> {
  // The provider sees only the hash, so an intercepted identity token cannot open a session.
  const nonce = randomUUID();
  const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const credential = await identity.requestCredential(provider, nonceHash);
  if (!credential) return false;

  const { sessionToken, user } = await createSession(provider, { ...credential, nonce });
  await tokenStorage.setToken(sessionToken);

  // Cleared before the account changes, so that a kill cannot leave it under the new account.
  const previousUser = useAccountStore.getState().user;
  if (previousUser && previousUser.id !== user.id) clearLocalCopy();
  useAccountStore.setState({ user: { id: user.id, authProvider: provider }, status: 'signedIn' });
  assignEntries(user.id);
  replayQueue();
  useTokenStore.setState({ token: sessionToken });
  return true;
}

/** Replaces the token with one that expires later, and returns its expiry. */
export async function renewToken(tokenStorage: TokenStorage): Promise<string> {
  const previousToken = getSessionToken();
  const { sessionToken, expiresAt } = await renewSession();
  if (getSessionToken() === previousToken) {
    useTokenStore.setState({ token: sessionToken });
    await tokenStorage.setToken(sessionToken);
  }
  return expiresAt;
}

/** Works offline. The local copy stays, and unsent changes wait for the same account. */
export function signOut(tokenStorage: TokenStorage): void {
  const token = getSessionToken();
  endSession('signedOut');
  if (token) discardToken(token, tokenStorage);
}

/** Deletes the account on the server, and then all that the device holds of it. */
export async function deleteAccount(tokenStorage: TokenStorage): Promise<void> {
  const { user } = useAccountStore.getState();
  await deleteUser();

  useTokenStore.setState({ token: null });
  removeEntries((entry) => entry.userId === user?.id);
  removeSubscriptions((subscription) => subscription.userId === user?.id);
  clearEntitlement();
  clearLocalCopy();
  useAccountStore.setState(useAccountStore.getInitialState());
  replayQueue();
  queryClient.clear();
  // A token that is not deleted here is discarded at the next start.
  await Promise.allSettled([tokenStorage.deleteToken()]);
}
