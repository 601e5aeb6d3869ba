import { useOnboardingStore } from './onboardingStore';
import { usePreferencesStore } from './preferencesStore';
import { useRecentCitiesStore } from './recentCitiesStore';

const PERSISTED_STORES = [useOnboardingStore, usePreferencesStore, useRecentCitiesStore];

/** Loads every persisted store. No screen renders before this resolves. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}
