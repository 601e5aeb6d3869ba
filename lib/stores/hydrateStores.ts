import { useAccountStore } from './accountStore';
import { useDetailOpensStore } from './detailOpensStore';
import { useEntitlementStore } from './entitlementStore';
import { useFavoritesStore } from './favoritesStore';
import { useOnboardingStore } from './onboardingStore';
import { usePreferencesStore } from './preferencesStore';
import { useQueueStore } from './queueStore';
import { useRecentCitiesStore } from './recentCitiesStore';
import { loadSavedPlaces } from './savedPlacesStore';
import { useSubscriptionsStore } from './subscriptionsStore';

const PERSISTED_STORES = [
  useAccountStore,
  useDetailOpensStore,
  useEntitlementStore,
  useFavoritesStore,
  useOnboardingStore,
  usePreferencesStore,
  useQueueStore,
  useRecentCitiesStore,
  useSubscriptionsStore,
];

/** Loads every persisted store. No screen renders before this resolves. */
export async function hydrateStores(): Promise<void> {
  await Promise.all([
    ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
    loadSavedPlaces(),
  ]);
}
