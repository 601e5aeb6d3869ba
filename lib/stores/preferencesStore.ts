import { replaceEqualDeep } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import type { Diet, Preferences, Units } from '@/lib/api/schema';
import { getRegionUnits } from '@/lib/utils/distance';
import {
  mergePreferences,
  type Settings,
  createDietsChange,
  createSettingsChange,
  UNSET_PREFERENCES,
} from '@/lib/utils/preferences';

import { createPersistedStore } from './createPersistedStore';
import { enqueueChange } from './queueStore';

export const usePreferencesStore = createPersistedStore<Preferences>(
  { name: 'sumac.preferences', version: 1 },
  { ...UNSET_PREFERENCES, units: getRegionUnits(getLocales()[0].regionCode) },
);

export function useSavedDiets(): Diet[] {
  return usePreferencesStore((state) => state.diets);
}

export function useUnits(): Units {
  return usePreferencesStore((state) => state.units);
}

export function receivePreferences(incoming: Preferences): void {
  // Unchanged diets keep their identity, so that the cards that show them do not re-render.
  usePreferencesStore.setState((current) =>
    replaceEqualDeep(current, mergePreferences(current, incoming)),
  );
}

function commitChange(key: string, payload: Preferences): void {
  enqueueChange({ kind: 'preferences', key, payload });
  receivePreferences(payload);
}

export function updatePreferences({
  diets,
  ...settings
}: Partial<Settings & { diets: Diet[] }>): void {
  const current = usePreferencesStore.getState();
  if (diets) commitChange('diets', createDietsChange(current, diets, Date.now()));
  if (Object.keys(settings).length > 0) {
    commitChange('settings', createSettingsChange(current, settings, Date.now()));
  }
}
