import { createPersistedStore } from './createPersistedStore';

export const useOnboardingStore = createPersistedStore(
  { name: 'sumac.onboarding', version: 1 },
  { isComplete: false },
);

export function completeOnboarding(): void {
  useOnboardingStore.setState({ isComplete: true });
}
