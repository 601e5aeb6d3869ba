import { useAccountStore } from './accountStore';
import { useDetailOpensStore } from './detailOpensStore';
import { useEntitlementStore } from './entitlementStore';
import { useFavoritesStore } from './favoritesStore';
import { useLastSearchStore } from './lastSearchStore';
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
  useLastSearchStore,
  useOnboardingStore,
  usePreferencesStore,
  useQueueStore,
  useRecentCitiesStore,
  useSubscriptionsStore,
];

/** Loads every persisted store before the first screen. An unreadable one keeps its initial state. */
export async function hydrateStores(): Promise<void> {
  await Promise.allSettled([
    ...PERSISTED_STORES.map((store) => store.persist.rehydrate()),
    loadSavedPlaces(),
  ]);
}
