import { getLocales } from 'expo-localization';

import type { Cuisine, Diet } from '@/lib/api/schema';
import { getRegionUnits, type Units } from '@/lib/utils/distance';

import { createPersistedStore } from './createPersistedStore';

interface Preferences {
  diets: Diet[];
  cuisineFilter: Cuisine | null;
  units: Units;
}

export const usePreferencesStore = createPersistedStore<Preferences>(
  { name: 'sumac.preferences', version: 1 },
  { diets: [], cuisineFilter: null, units: getRegionUnits(getLocales()[0].regionCode) },
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
