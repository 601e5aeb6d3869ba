// The diets have their own timestamp, so that a change of cuisine or units cannot overwrite them.
import type { Diet, Preferences, Timestamp } from '@/lib/api/schema';

import { compareTimestamps, EPOCH, getNextTimestamp } from './timestamps';

export type Settings = Pick<Preferences, 'cuisineFilter' | 'units'>;

/** Merging these changes nothing, on the device or on the server. */
export const UNSET_PREFERENCES: Preferences = {
  diets: [],
  dietsUpdatedAt: EPOCH,
  cuisineFilter: null,
  units: 'km',
  updatedAt: EPOCH,
};

/** Returns the change that sets `diets` and leaves the settings alone. */
export function createDietsChange(current: Preferences, diets: Diet[], now: number): Preferences {
  return {
    ...UNSET_PREFERENCES,
    diets,
    dietsUpdatedAt: getNextTimestamp(now, current.dietsUpdatedAt),
  };
}

/** Returns the change that sets `settings` and leaves the diets alone. */
export function createSettingsChange(
  current: Preferences,
  settings: Partial<Settings>,
  now: number,
): Preferences {
  const updatedAt = getNextTimestamp(now, current.updatedAt);
  return { ...current, ...settings, updatedAt, diets: [], dietsUpdatedAt: EPOCH };
}

/** `incoming` wins a tie, because a response holds the server's decision on it. */
function supersedesTimestamp(incoming: Timestamp, current: Timestamp): boolean {
  return compareTimestamps(incoming, EPOCH) > 0 && compareTimestamps(incoming, current) >= 0;
}

/** Takes the diets, and separately the settings, from the side that set them last. */
export function mergePreferences(current: Preferences, incoming: Preferences): Preferences {
  const pickLatest = (field: 'dietsUpdatedAt' | 'updatedAt') =>
    supersedesTimestamp(incoming[field], current[field]) ? incoming : current;

  const { diets, dietsUpdatedAt } = pickLatest('dietsUpdatedAt');
  return { ...pickLatest('updatedAt'), diets, dietsUpdatedAt };
}
