import { apiClient } from '@/lib/api/client';
import type { Credential, IdentityService } from '@/lib/services/identity';

import { AccountPicker } from './AccountPicker';
import { showPrompt } from '../prompts/PromptHost';

const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' };

/** Asks the developer for an account, and the dev server's issuer for its identity token. */
export const testIdentity: IdentityService = {
  async requestCredential(provider, nonceHash) {
    const subject = await showPrompt<string>({
      title: `Choose a test ${PROVIDER_NAMES[provider]} account`,
      cancelLabel: 'Cancel sign-in',
      renderChoices: (onAnswer) => <AccountPicker onPick={onAnswer} />,
    });
    if (subject === null) return null;
    const request = { provider, subject, nonceHash };
    const response = await apiClient.post<Credential>('/dev/identity-tokens', request);
    return response.data;
  },
};
