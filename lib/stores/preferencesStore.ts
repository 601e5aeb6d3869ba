import { replaceEqualDeep } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';

import type { Diet, Preferences } from '@/lib/api/schema';
import { getRegionUnits } from '@/lib/utils/distance';
import {
  mergePreferences,
  type Settings,
  stampDiets,
  stampSettings,
  UNSET_PREFERENCES,
} from '@/lib/utils/preferences';

import { createPersistedStore } from './createPersistedStore';
import { enqueueChange } from './queueStore';

export const usePreferencesStore = createPersistedStore<Preferences>(
  { name: 'sumac.preferences', version: 1 },
  { ...UNSET_PREFERENCES, units: getRegionUnits(getLocales()[0].regionCode) },
);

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
  if (diets) commitChange('diets', stampDiets(current, diets, Date.now()));
  if (Object.keys(settings).length > 0) {
    commitChange('settings', stampSettings(current, settings, Date.now()));
  }
}
