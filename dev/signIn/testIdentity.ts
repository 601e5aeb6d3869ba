import { create } from 'zustand';

import { apiClient } from '@/lib/api/client';
import type { AuthProvider } from '@/lib/api/schema';
import type { Credential, IdentityService } from '@/lib/services/identity';

export interface AccountPrompt {
  provider: AuthProvider;
  /** Takes the account's subject, or null to cancel. */
  resolve: (subject: string | null) => void;
  reject: (error: Error) => void;
}

export const useAccountPromptStore = create<{ prompt: AccountPrompt | null }>(() => ({
  prompt: null,
}));

function promptForSubject(provider: AuthProvider): Promise<string | null> {
  return new Promise<string | null>((resolve, reject) => {
    useAccountPromptStore.setState({ prompt: { provider, resolve, reject } });
  }).finally(() => useAccountPromptStore.setState({ prompt: null }));
}

/** Asks `AccountPicker` for an account, and the dev server's issuer for its identity token. */
export const testIdentity: IdentityService = {
  async requestCredential(provider, nonceHash) {
    const subject = await promptForSubject(provider);
    if (subject === null) return null;
    const request = { provider, subject, nonceHash };
    const response = await apiClient.post<Credential>('/dev/identity-tokens', request);
    return response.data;
  },
};
